import AlarmClockPlus from 'lucide-react-native/icons/alarm-clock-plus';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Repeat from 'lucide-react-native/icons/repeat';
import TreePalm from 'lucide-react-native/icons/tree-palm';

import type { Glyph } from '@/components/ui/Icon';
import type { ColorRole } from '@/constants/colors';
import type { EntryKind } from '@/domain/rules/list';

interface KindLook {
  name: string;
  /** The heading over several. */
  group: string;
  /** What it is for, to someone who has none. */
  pitch: string;
  icon: Glyph;
  bar: ColorRole;
}

export const KINDS: Record<EntryKind, KindLook> = {
  override: {
    name: 'Date override',
    group: 'Date overrides',
    pitch: 'Change one date only',
    icon: CalendarClock,
    bar: 'sun',
  },
  timeOff: {
    name: 'Time off',
    group: 'Time off',
    pitch: 'Quiet mornings on leave',
    icon: TreePalm,
    bar: 'tertiary',
  },
  holiday: {
    name: 'Holiday rule',
    group: 'Holidays',
    pitch: 'OFF, or another time',
    icon: PartyPopper,
    bar: 'holiday',
  },
  nthWeek: {
    name: 'Nth-week rule',
    group: 'Nth week',
    pitch: 'Like 2nd and 4th Saturdays',
    icon: CalendarRange,
    bar: 'success',
  },
  rota: {
    name: 'Shift rota',
    group: 'Rota',
    pitch: 'Like 4 on, 4 off',
    icon: Repeat,
    bar: 'onPrimaryContainer',
  },
  weekday: {
    name: 'Weekday rule',
    group: 'Weekdays',
    pitch: 'The same days every week',
    icon: CalendarDays,
    bar: 'primary',
  },
  extra: {
    name: 'Extra alarm',
    group: 'Extra alarms',
    pitch: 'A nap or a second shift',
    icon: AlarmClockPlus,
    bar: 'outline',
  },
};
