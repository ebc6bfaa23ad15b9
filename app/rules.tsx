import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EntryListScreen } from '@/components/rules/EntryListScreen';
import { RulesScreen } from '@/components/rules/RulesScreen';

export default function RulesRoute(): ReactElement {
  const { list } = useLocalSearchParams();
  return list === undefined ? <RulesScreen /> : <EntryListScreen list={String(list)} />;
}
