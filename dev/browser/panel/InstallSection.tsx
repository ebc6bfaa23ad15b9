import { useState, type ReactElement } from 'react';

import { usePhone } from '@/dev/browser/browser-phone';
import { officeWeek, shiftRota } from '@/dev/sample-data';

import { Actions, Choice, Section } from './Controls';

export function InstallSection(): ReactElement {
  const phone = usePhone();
  const [model, setModel] = useState(phone.system.state.platform === 'ios' ? 'iPhone' : 'Android');
  const platform = model === 'iPhone' ? 'ios' : 'android';
  return (
    <Section title="Sample data">
      <p className="quiet">Each wipes the phone and resets its clock.</p>
      <Choice label="Install on" value={model} options={['iPhone', 'Android']} onChange={setModel} />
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
