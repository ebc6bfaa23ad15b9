import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/scales';
import { LAST_PAGE, pageOf } from '@/domain/calendar/month-layout';
import { addMonths, yearOf } from '@/domain/time/dates';
import { monthName } from '@/domain/time/format';
import { makeStyles } from '@/hooks/theme-provider';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import type { LocalMonth } from '@/types/fields';

interface MonthHeaderProps {
  month: LocalMonth;
  onChange: (month: LocalMonth) => void;
  /** Adds a "Today" button. */
  onToday?: () => void;
}

export function MonthHeader({ month, onChange, onToday }: MonthHeaderProps): ReactElement {
  const styles = useStyles();
  const variant = useIsNarrow() ? 'button' : 'subhead';
  useAnnouncement(`${monthName(month)} ${yearOf(month)}`);

  return (
    <View style={styles.header}>
      <Text heading={2} aria-live="polite" variant={variant} style={styles.title}>
        {monthName(month)}
        <Text variant={variant} weight="light">{` ${yearOf(month)}`}</Text>
      </Text>
      <View style={styles.buttons}>
        {onToday && (
          <Touchable onPress={onToday} style={styles.today}>
            <View style={styles.pill}>
              <Text variant="label" tone="primary">
                Today
              </Text>
            </View>
          </Touchable>
        )}
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          disabled={pageOf(month) <= 0}
          onPress={() => onChange(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          disabled={pageOf(month) >= LAST_PAGE}
          onPress={() => onChange(addMonths(month, 1))}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // With large text the buttons take a line of their own.
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  title: { flexGrow: 1, paddingLeft: SPACE.xs },
  buttons: { flexDirection: 'row', alignItems: 'center' },
  today: { justifyContent: 'center', minHeight: TOUCH_TARGET, borderRadius: RADIUS.pill },
  pill: {
    paddingVertical: 5,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
  },
}));
