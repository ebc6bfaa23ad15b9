import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoticeLine } from '@/components/calendar/NoticeLine';
import { SPACE } from '@/constants/scales';
import { useEngineState } from '@/hooks/engine-provider';
import { useLocale } from '@/hooks/use-app-state';
import { findRegion, needsSubdivision } from '@/services/regions';

const EFFECT = 'Holidays ring like any other day.';

/** These countries have tables for only some subdivisions, so the country itself can be the right choice. */
const PARTIAL_COVERAGE_NOTES: Record<string, string> = {
  CA: 'Tap to see if your province is listed.',
  CH: 'Tap to see if your canton is listed.',
};

/** `isSaved` is false when `region` is only the device's region setting. */
function getNoticeText(
  region: string | null,
  isSaved: boolean,
  year: number,
): { title: string; detail: string } {
  const title = `No holiday dates for ${findRegion(region) ? year : 'your region'}`;
  const coverageNote = region !== null && isSaved ? PARTIAL_COVERAGE_NOTES[region] : undefined;
  if (coverageNote) return { title, detail: `${EFFECT} ${coverageNote}` };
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
