import type { ReactElement } from 'react';

import { usePhone } from '@/dev/browser/browser-phone';
import type { PermissionName } from '@/dev/phone/state';

import { Actions, Choice, Section, Toggle } from './Controls';

const APP_STATES = { foreground: 'On screen.', background: 'Running off screen.', closed: 'Not running.' };

export function AppSection(): ReactElement {
  const phone = usePhone();
  const { app, playing } = phone.status();
  return (
    <Section title="App">
      <p className="quiet">
        {APP_STATES[app]} {playing && `Playing ${playing.soundId}.`}
      </p>
      <Actions
        of={{
          Open: app !== 'foreground' && phone.open,
          Lock: app === 'foreground' && phone.background,
          Kill: app !== 'closed' && phone.kill,
          Reboot: () => phone.reboot(1),
        }}
      />
      <Actions of={{ 'Run the background task': phone.runBackgroundTask }} />
    </Section>
  );
}

export function WalkSection(): ReactElement {
  const phone = usePhone();
  return (
    <Section title="Walk">
      <Actions
        of={Object.fromEntries([10, 50, 100].map((steps) => [`${steps} steps`, () => phone.walk(steps)]))}
      />
      <Choice
        label="Pedometer"
        value={phone.system.state.pedometer}
        options={['working', 'absent', 'stuck']}
        onChange={phone.setPedometer}
      />
    </Section>
  );
}

export function PermissionsSection(): ReactElement {
  const phone = usePhone();
  const { platform, permissions, muted } = phone.system.state;
  const toggle = (name: PermissionName, label: string): ReactElement => (
    <Toggle
      label={label}
      value={permissions[name] === 'granted'}
      onChange={(on) => phone.setPermission(name, on)}
    />
  );
  return (
    <Section title="Permissions and sound">
      <div>
        {toggle('notifications', 'Notifications')}
        {platform === 'ios' && toggle('criticalAlerts', 'Critical alerts')}
        {platform === 'android' && toggle('exactAlarms', 'Exact alarms')}
        {platform === 'android' && toggle('fullScreen', 'Full screen')}
        {toggle('motion', 'Motion')}
        <Toggle label="Phone muted" value={muted} onChange={phone.setMuted} />
      </div>
    </Section>
  );
}
