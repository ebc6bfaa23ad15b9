import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthGrid } from '@/components/month/MonthGrid';
import { MonthHeader } from '@/components/month/MonthHeader';
import { WeekdayNames } from '@/components/month/WeekdayNames';
import { Notice } from '@/components/ui/Notice';
import { monthOf } from '@/domain/time/dates';
import type { Preview } from '@/hooks/use-preview';
import type { LocalDate } from '@/types/fields';

/** The Calendar as it would be. It turns to the month of `from` whenever that date changes. */
export function MonthPreview({ preview, from }: { preview: Preview; from: LocalDate }): ReactElement {
  const [turned, setTurned] = useState({ from, month: monthOf(from) });
  const month = turned.from === from ? turned.month : monthOf(from);
  if (!preview.ok) return <Notice title="Nothing to show yet" text={preview.message} />;

  return (
    <View testID="month-preview">
      <MonthHeader month={month} onChange={(next) => setTurned({ from, month: next })} />
      <WeekdayNames />
      <View style={styles.weeks}>
        <MonthGrid outlook={preview.outlook} month={month} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ weeks: { minHeight: 348 } });
