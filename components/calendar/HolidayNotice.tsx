import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoticeLine } from '@/components/calendar/NoticeLine';
import { SPACE } from '@/constants/scales';
import { useEngineState } from '@/hooks/engine-provider';
import { useLocale } from '@/hooks/use-app-state';
import { findRegion, needsSubdivision } from '@/services/regions';

/** It comes and goes with the month on show, so it sits under the grid, where it cannot move the month's buttons. */
export function HolidayNotice({ year }: { year: number }): ReactElement | null {
  const holidays = useEngineState((state) => state.holidays);
  const { region } = useLocale();
  if (holidays.inYear(year)) return null;
  const title =
    region === null || needsSubdivision(region)
      ? 'Choose your holiday region'
      : `No holiday dates for ${findRegion(region) ? year : 'your region'}`;

  return (
    <View style={styles.notice}>
      <NoticeLine
        icon={Info}
        title={title}
        detail="Holidays ring like any other day."
        onPress={() => router.navigate('/settings/region')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: SPACE.sm, paddingHorizontal: SPACE.lg } });
