import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { HolidayPreview } from '@/components/region/HolidayPreview';
import { regionChoices } from '@/components/region/region-choices';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { LongGroup } from '@/components/ui/LongGroup';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { countOf } from '@/domain/time/format';
import { useEngine } from '@/hooks/engine-provider';
import { useAnnouncement } from '@/hooks/use-announcement';
import { findRegion, type Region, searchRegions } from '@/services/regions';

interface RegionListProps {
  query: string;
  /** The one in use. */
  region: string | null;
  onOpen: (region: Region) => void;
  onSearch: (query: string) => void;
}

export const RegionList = memo(function RegionList({
  query,
  region,
  onOpen,
  onSearch,
}: RegionListProps): ReactElement {
  const { device } = useEngine();
  const regions = query ? searchRegions(query) : regionChoices([region, device.locale().region]);
  const found = query ? `${countOf(regions.length, 'region')} found` : null;
  const inUse = findRegion(region);
  useAnnouncement(found);

  return (
    <>
      {/* Android would flatten this layout-only view, and its live region with it. */}
      <View aria-live="polite" collapsable={false}>
        {found && <SectionLabel>{found}</SectionLabel>}
      </View>
      {/* The key starts each search at the top of its results. */}
      <LongGroup
        key={query}
        items={regions}
        keyOf={({ code }) => code}
        renderRow={(item) => (
          <Row
            title={item.name}
            subtitle={gapIn(item)}
            badge={item.code === region && <Badge label="In use" icon={Check} tint="primary" />}
            onPress={() => onOpen(item)}
          />
        )}
      >
        {query ? (
          regions.length === 0 && (
            <EmptyState
              title="No region by that name"
              text="Try its country. Where Sunfetch has no holiday list, alarms ring on holidays as usual."
              action={{ label: 'Show all regions', onPress: () => onSearch('') }}
            />
          )
        ) : (
          <>
            {inUse && <SectionLabel>{`Next holidays · ${inUse.shortName}`}</SectionLabel>}
            <HolidayPreview region={region} />
            <SectionLabel>All regions</SectionLabel>
          </>
        )}
      </LongGroup>
    </>
  );
});

function gapIn({ code, incomplete }: Region): string | undefined {
  if (incomplete) return 'Incomplete: some holidays are missing';
  return findRegion(code) ? undefined : 'No holidays marked';
}
