import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoticeLine } from '@/components/calendar/NoticeLine';
import { PARTLY_COVERED } from '@/components/region/region-choices';
import { SPACE } from '@/constants/scales';
import { joinWithAnd } from '@/domain/lists';
import { useEngineState } from '@/hooks/engine-provider';
import { useLocale } from '@/hooks/use-app-state';
import { findRegion, needsSubdivision, subdivisionsOf } from '@/services/regions';

const EFFECT = 'Holidays ring like any other day.';

/** `isSaved` is false when `region` is only the device's region setting. */
function getNoticeText(
  region: string | null,
  isSaved: boolean,
  year: number,
): { title: string; detail: string } {
  const title = `No holiday dates for ${findRegion(region) ? year : 'your region'}`;
  if (region !== null && isSaved && PARTLY_COVERED.includes(region)) {
    const subdivisionNames = joinWithAnd(subdivisionsOf(region).map(({ shortName }) => shortName));
    return { title, detail: `Sunfetch has them for ${subdivisionNames}. ${EFFECT}` };
  }
  return {
    title: region === null || needsSubdivision(region) ? 'Choose your holiday region' : title,
    detail: EFFECT,
  };
}

/** It comes and goes with the month on show, so it sits under the grid, where it cannot move the month's buttons. */
export function HolidayNotice({ year }: { year: number }): ReactElement | null {
  const holidays = useEngineState((state) => state.holidays);
  const { region } = useLocale();
  const saved = useEngineState((state) => state.data.settings.region !== null);
  if (holidays.inYear(year)) return null;

  return (
    <View style={styles.notice}>
      <NoticeLine
        icon={Info}
        {...getNoticeText(region, saved, year)}
        onPress={() => router.navigate('/settings/region')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: SPACE.sm, paddingHorizontal: SPACE.lg } });
