import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactElement, useState } from 'react';

import { MissingRecord } from '@/components/navigation/MissingRecord';
import { useEngine } from '@/hooks/engine-provider';
import type { UserData } from '@/types/stored-data';

interface LinkedRecordProps<Saved> {
  noun: string;
  among: (data: UserData) => Saved[];
  /** Gets no record where the link asks for a new one. */
  Editor: ComponentType<{ saved?: Saved }>;
}

/** Opens an editor on the record that the route's `id` names. */
export function LinkedRecord<Saved extends { id: string }>(props: LinkedRecordProps<Saved>): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Opened key={id} id={id} {...props} />;
}

function Opened<Saved extends { id: string }>({
  id,
  noun,
  among,
  Editor,
}: LinkedRecordProps<Saved> & { id: string }): ReactElement {
  const { store } = useEngine();
  // Read once, so that a deleted record stays on screen while its editor closes.
  const [saved] = useState(() => among(store.getState().data).find((record) => record.id === id));
  return saved || id === 'new' ? <Editor saved={saved} /> : <MissingRecord noun={noun} />;
}
