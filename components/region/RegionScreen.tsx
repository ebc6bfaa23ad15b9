import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { RegionPicker } from '@/components/region/RegionPicker';
import { goBack } from '@/components/ui/go-back';
import { changeSettings } from '@/domain/edits/settings';
import { useLocale } from '@/hooks/use-app-state';
import { useSave } from '@/hooks/use-save';
import type { Region } from '@/services/regions';

export function RegionScreen(): ReactElement {
  const navigation = useNavigation();
  const save = useSave();
  const { region } = useLocale();

  async function choose({ code, shortName }: Region): Promise<void> {
    const { ok } = await save(changeSettings({ region: code }), { confirm: `Region set to ${shortName}` });
    if (ok && navigation.isFocused()) goBack();
  }

  return <RegionPicker region={region} onChoose={(chosen) => void choose(chosen)} />;
}
