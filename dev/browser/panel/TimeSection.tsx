import type { ReactElement } from 'react';

import { usePhone } from '@/dev/browser/browser-phone';
import { phoneTime } from '@/dev/browser/phone-time';
import { nextAlarmAt } from '@/dev/phone/inspect';

import { Actions, Choice, Section } from './Controls';

const ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Asia/Tokyo',
  'Australia/Sydney',
];

export function TimeSection(): ReactElement {
  const phone = usePhone();
  const { clock } = phone.system;
  const nextAt = nextAlarmAt(phone.launcher);
  return (
    <Section title="Time">
      <p>
        <strong className="panel-time">{phoneTime('t')}</strong> {phoneTime('ccc, LLL d, y')}
        {clock.isHeld && ' · held'}
      </p>
      <button className="main" disabled={nextAt === null} onClick={phone.jumpToNextAlarm}>
        Jump to the next alarm
      </button>
      <p className="quiet">
        {nextAt === null ? 'No alarm is set.' : `Due ${phoneTime('ccc, LLL d, t', nextAt)}`}
      </p>
      <Actions
        of={{
          '+1 min': () => phone.advanceMinutes(1),
          '+10 min': () => phone.advanceMinutes(10),
          '+1 hour': () => phone.advanceMinutes(60),
          '+1 day': () => phone.advanceMinutes(24 * 60),
        }}
      />
      <Choice label="Time zone" value={clock.zone()} options={ZONES} onChange={phone.setZone} />
    </Section>
  );
}
