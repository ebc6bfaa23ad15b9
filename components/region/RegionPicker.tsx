import { type ReactElement, useDeferredValue, useState } from 'react';

import { HolidayPreview } from '@/components/region/HolidayPreview';
import { RegionList } from '@/components/region/RegionList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { LABEL_LENGTH } from '@/constants/limits';
import { useCloseRequest } from '@/hooks/use-close-request';
import type { Region } from '@/services/regions';

interface RegionPickerProps {
  region: string | null;
  onChoose: (region: Region) => void;
  /** For a picker that is not a route of its own, in place of going back. */
  onClose?: () => void;
}

/** A whole screen. Tapping a region shows its next holidays, and nothing changes until it is confirmed. */
export function RegionPicker({ region, onChoose, onClose }: RegionPickerProps): ReactElement {
  const [typed, setTyped] = useState('');
  const [opened, setOpened] = useState<Region | null>(null);
  const query = useDeferredValue(typed.trim());
  useCloseRequest(opened ? undefined : onClose);

  function confirm(chosen: Region): void {
    setOpened(null);
    onChoose(chosen);
  }

  return (
    <Screen title="Holiday region" onBack={onClose} scroll={false}>
      <TextField
        label="Search regions"
        placeholder="Country, state or province"
        value={typed}
        onChangeText={setTyped}
        maxLength={LABEL_LENGTH}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        clearButtonMode="while-editing"
      />
      <RegionList query={query} region={region} onOpen={setOpened} onSearch={setTyped} />
      {opened && (
        <Sheet
          visible
          title={opened.name}
          onClose={() => setOpened(null)}
          footer={<Button label="Use this region" onPress={() => confirm(opened)} />}
        >
          <SectionLabel>Next holidays</SectionLabel>
          <HolidayPreview region={opened.code} />
        </Sheet>
      )}
    </Screen>
  );
}
