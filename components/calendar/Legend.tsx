import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Paw } from '@/components/art/Paw';
import { MARK_SIZE } from '@/components/month/cell-look';
import { ShiftMark } from '@/components/month/ShiftMark';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/scales';
import { getLegendMarks } from '@/domain/calendar/day-summary';
import { shiftColorName } from '@/domain/rota/shift-color';
import { makeStyles } from '@/hooks/theme-provider';
import { useIsPremium, useOutlook } from '@/hooks/use-app-state';
import type { LocalMonth } from '@/types/fields';

/** What the marks mean. Screen readers skip it, since each day says the same in words. */
export function Legend({ month }: { month: LocalMonth }): ReactElement {
  const styles = useStyles();
  const premium = useIsPremium();
  const { hasHollowPaw, hasTimeOff, shifts } = getLegendMarks(useOutlook(), month);

  return (
    <View aria-hidden testID="legend" style={styles.legend}>
      {shifts.map((shift, index) => (
        <Entry key={index} label={shift.name}>
          <ShiftMark code={shift.code} color={shiftColorName(shift)} />
        </Entry>
      ))}
      {hasTimeOff && (
        <Entry label="Time off">
          <Icon icon={TreePalm} size={MARK_SIZE} tone="muted" />
        </Entry>
      )}
      <View style={styles.group}>
        <Entry label="Serious">
          <Paw size={MARK_SIZE} />
        </Entry>
        {hasHollowPaw && (
          <Entry label="Rings as regular">
            <Paw size={MARK_SIZE} hollow />
          </Entry>
        )}
        <Entry label="Holiday">
          <View style={[styles.swatch, styles.holiday]} />
        </Entry>
        {premium && (
          <>
            <Entry label="Override">
              <View style={[styles.swatch, styles.override]} />
            </Entry>
            <Entry label="Extra">
              <Text variant="small" weight="bold" tone="primary">
                +1
              </Text>
            </Entry>
          </>
        )}
      </View>
    </View>
  );
}

function Entry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.entry}>
      {children}
      <Text variant="small" weight="regular" tone="muted" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const WRAPPING_ROW = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  justifyContent: 'center',
  columnGap: SPACE.md,
  rowGap: SPACE.xs,
} as const;

const useStyles = makeStyles((colors) => ({
  legend: { ...WRAPPING_ROW, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.lg },
  group: { ...WRAPPING_ROW, flexShrink: 1 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
  swatch: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: 4 },
  holiday: { backgroundColor: colors.holidayContainer },
  override: { borderWidth: 1.5, borderColor: colors.primary },
}));
