import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';

const AT_FIRST = 4;
const AT_A_TIME = 30;

interface ShortListProps<Item> {
  items: readonly Item[];
  /** An item that shows wherever in the list it falls. */
  isPinned?: (item: Item) => boolean;
  render: (item: Item) => ReactElement;
}

/** Draws the first few items and the rest on request, so a day with hundreds of extras opens as fast as any. */
export function ShortList<Item>({ items, isPinned, render }: ShortListProps<Item>): ReactElement {
  const [limit, setLimit] = useState(AT_FIRST);
  // A button in place of a single card would save nothing.
  const shown =
    items.length <= limit + 1 ? items : items.filter((item, index) => index < limit || isPinned?.(item));
  const hidden = items.length - shown.length;

  return (
    <>
      {shown.map(render)}
      {hidden > 0 && (
        <Button
          label={hidden > AT_A_TIME ? `Show more (${hidden} left)` : `Show ${hidden} more`}
          variant="neutral"
          size="small"
          onPress={() => setLimit(limit + AT_A_TIME)}
        />
      )}
    </>
  );
}
