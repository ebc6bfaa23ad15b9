import { type Href, router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KINDS } from '@/components/rules/kinds';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TimeText } from '@/components/ui/TimeText';
import { SPACE } from '@/constants/scales';
import { shiftFrom } from '@/domain/day/claims';
import { timeOrOff } from '@/domain/day/explain';
import type { Source } from '@/domain/resolution/claim';
import { useTheme } from '@/hooks/theme-provider';
import { useLocale } from '@/hooks/use-app-state';
import { useShiftColors } from '@/hooks/use-shift-colors';
import type { LocalTime } from '@/types/fields';

interface TimeCardProps {
  /** Null is OFF. */
  time: LocalTime | null;
  source?: Source;
  /** By default extras are, so that the day's own alarm stands out. */
  small?: boolean;
  caption: string;
  notes?: readonly (string | null)[];
  badge?: ReactNode;
  link?: Href;
  trailing?: ReactNode;
  inactive?: boolean;
  children?: ReactNode;
}

/** A time or OFF, with where it comes from. */
export function TimeCard({
  time,
  source,
  small = source?.kind === 'extra',
  caption,
  notes = [],
  badge,
  link,
  children,
  ...card
}: TimeCardProps): ReactElement {
  const { colors } = useTheme();
  const colorsOf = useShiftColors();
  const { hour12 } = useLocale();
  const shift = shiftFrom(source);
  const bar = shift ? colorsOf(shift).color : colors[source ? KINDS[source.kind].bar : 'outline'];

  return (
    <Card testID="time-card" bar={bar} onPress={link ? () => router.navigate(link) : undefined} {...card}>
      <View style={styles.top}>
        <View style={styles.headline}>
          {time && !small ? (
            <TimeText time={time} hour12={hour12} />
          ) : (
            <Text variant={small ? 'subhead' : 'display'}>{timeOrOff(time, hour12)}</Text>
          )}
          {badge}
        </View>
        {link && !card.trailing ? <Icon icon={ChevronRight} /> : null}
      </View>
      <Text variant="detail" tone="muted">
        {caption}
      </Text>
      {children}
      {notes.filter(Boolean).map((note) => (
        <Text key={note} variant="caption" tone="muted">
          {note}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  headline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
