import { useState, type ReactElement } from 'react';

import { usePhone } from '@/dev/browser/browser-phone';
import { officeWeek, shiftRota } from '@/dev/sample-data';

import { Actions, Choice, Section } from './Controls';

export function InstallSection(): ReactElement {
  const phone = usePhone();
  const [platform, setPlatform] = useState(phone.system.state.platform);
  return (
    <Section title="Sample data">
      <p className="quiet">Each wipes the phone and returns to the real time.</p>
      <Choice label="Install on" value={platform} options={['ios', 'android']} onChange={setPlatform} />
      <Actions
        of={{
          'Office week': () => phone.install({ ...officeWeek(), platform }),
          'Shift rota': () => phone.install({ ...shiftRota(), platform }),
          'First run': () => phone.install({ firstRun: true, platform }),
        }}
      />
      <Actions of={{ 'Reinstall, keeping purchases': phone.reinstall }} />
    </Section>
  );
}
