import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { DeleteButton } from '@/components/editor/DeleteButton';
import { MissingScreen } from '@/components/navigation/MissingScreen';
import { EntryCard } from '@/components/rules/EntryCard';
import { KINDS } from '@/components/rules/kinds';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack } from '@/components/ui/go-back';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/scales';
import { deleteEntries, ENTRY_KINDS, entryKey } from '@/domain/rules/list';
import { useRuleList } from '@/hooks/use-rule-list';

/** All the records of one kind, or all the `past` ones. Only those near the screen are drawn. */
export function EntryListScreen(): ReactElement {
  const { list } = useLocalSearchParams<{ list: string }>();
  const { current, past } = useRuleList();
  const kind = ENTRY_KINDS.find((each) => each === list);
  if (!kind && list !== 'past')
    return (
      <MissingScreen title="That list isn't here" text="The link is wrong. Your alarms have not changed." />
    );

  const entries = kind ? current.filter((entry) => entry.kind === kind) : past;
  const title = kind ? KINDS[kind].group : 'Past dates';
  if (entries.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          title="All clear"
          text="Nothing is left in this list."
          action={{ label: 'Done', onPress: goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      scroll={false}
      contentStyle={styles.body}
      trailing={
        <DeleteButton
          edit={deleteEntries(entries)}
          label="Delete all"
          question={entries.length === 1 ? 'Delete this one?' : `Delete all ${entries.length}?`}
          consequence={`${kind ? 'Their dates will follow your other rules.' : 'No coming alarm changes.'} This can't be undone.`}
        />
      }
    >
      <FlatList
        data={entries}
        keyExtractor={entryKey}
        renderItem={({ item }) => <EntryCard entry={item} />}
        windowSize={7}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: 0 },
  list: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
