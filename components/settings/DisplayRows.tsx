import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { type Choice, ChoiceRow } from '@/components/settings/ChoiceRow';
import { Group } from '@/components/ui/Group';
import { formatTime, WEEKDAY_NAMES } from '@/domain/time/format';
import { useEngine } from '@/hooks/engine-provider';
import { useLocale } from '@/hooks/use-app-state';
import { useSettingsForm } from '@/hooks/use-settings-form';
import type { Settings } from '@/types/settings';

const THEMES: Choice<Settings['theme']>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];
const CLOCKS: Choice<Settings['hour12']>[] = [
  { value: true, label: '12-hour', example: formatTime('18:30', true) },
  { value: false, label: '24-hour', example: formatTime('18:30', false) },
];
const WEEKDAYS: Choice<Settings['firstWeekday']>[] = WEEKDAY_NAMES.map((label, value) => ({ value, label }));

/** Leads with the choice to follow the phone, which is saved as `follow`, and names what the phone says now. */
function withPhone<Value>(choices: Choice<Value>[], follow: Value, phone: Value): Choice<Value>[] {
  const own = choices.find(({ value }) => value === phone);
  return [{ value: follow, label: `Same as phone (${own?.label})` }, ...choices];
}

export function DisplayRows(): ReactElement {
  const { settings, change } = useSettingsForm();
  const phoneTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // Draws again when the phone's own settings change.
  useLocale();
  const phone = useEngine().device.locale();
  return (
    <Group>
      <ChoiceRow
        icon={SunMoon}
        title="Theme"
        choices={withPhone(THEMES, 'system', phoneTheme)}
        value={settings.theme}
        onChange={(theme) => change({ theme })}
      />
      <ChoiceRow
        icon={Clock}
        title="Time format"
        choices={withPhone(CLOCKS, null, phone.hour12)}
        value={settings.hour12}
        onChange={(hour12) => change({ hour12 })}
      />
      <ChoiceRow
        icon={CalendarDays}
        title="First day of the week"
        choices={withPhone(WEEKDAYS, null, phone.firstWeekday)}
        value={settings.firstWeekday}
        onChange={(firstWeekday) => change({ firstWeekday })}
      />
    </Group>
  );
}
