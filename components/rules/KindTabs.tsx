import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { KindRows } from '@/components/rules/KindRows';
import { useNewEntry } from '@/components/rules/use-new-entry';
import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/constants/scales';
import type { SimpleKind } from '@/domain/rules/draft';
import { useIsPremium } from '@/hooks/use-app-state';
import { useKindGate } from '@/hooks/use-kind-gate';

interface KindTabsProps {
  value: SimpleKind;
  onChange: (kind: SimpleKind) => void;
}

/** The kinds that this editor makes, and the way to those with an editor of their own. */
export function KindTabs({ value, onChange }: KindTabsProps): ReactElement {
  const premium = useIsPremium();
  const gate = useKindGate();
  const { add, datePicker } = useNewEntry(router.replace);
  const [showingMore, setShowingMore] = useState(false);

  return (
    <View style={styles.row}>
      <View style={styles.tabs}>
        <Segmented<SimpleKind>
          label="Kind of rule"
          options={[
            { value: 'weekday', label: 'Weekday' },
            { value: 'holiday', label: 'Holiday' },
            { value: 'nthWeek', label: 'Nth week', locked: !premium },
          ]}
          value={value}
          onChange={(kind) => gate(kind, () => onChange(kind))}
        />
      </View>
      <Button
        label="More"
        aria-label="More kinds"
        variant="neutral"
        size="small"
        onPress={() => setShowingMore(true)}
        style={styles.more}
      />
      <Sheet visible={showingMore} title="More kinds" onClose={() => setShowingMore(false)}>
        <KindRows
          kinds={['rota', 'timeOff', 'override', 'extra']}
          onPress={(kind) => {
            setShowingMore(false);
            add(kind);
          }}
        />
      </Sheet>
      {datePicker}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text the button takes a line of its own.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginBottom: SPACE.xs },
  tabs: { flexGrow: 9, flexShrink: 1 },
  more: { flexGrow: 1, paddingHorizontal: SPACE.md },
});
