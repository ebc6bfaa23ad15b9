import type { ReactElement } from 'react';

import { HolidayPreview } from '@/components/region/HolidayPreview';
import { RegionRow } from '@/components/region/RegionRow';
import { Footnote } from '@/components/ui/Footnote';
import { Group } from '@/components/ui/Group';
import { findRegion, subdivisionsOf } from '@/services/regions';

export function RegionChoice({
  region,
  onBrowse,
}: {
  region: string | null;
  onBrowse: () => void;
}): ReactElement {
  const hasStates = region !== null && findRegion(region) !== null && subdivisionsOf(region).length > 0;
  return (
    <>
      <Group>
        <RegionRow region={region} onPress={onBrowse} />
      </Group>
      {hasStates && <Footnote>These are the national holidays. Choose your state to add its own.</Footnote>}
      <HolidayPreview region={region} />
    </>
  );
}
