import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/scales';
import { makeStyles } from '@/hooks/theme-provider';

interface LongGroupProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Scrolls with the rows, above them. */
  children?: ReactNode;
}

/** Looks like a `Group`, but scrolls by itself and draws only the rows near the screen. */
export function LongGroup<Item>({ items, keyOf, renderRow, children }: LongGroupProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      initialNumToRender={14}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={children ? <View style={styles.header}>{children}</View> : null}
      renderItem={({ item, index }) => (
        <View style={[styles.ground, index === 0 && styles.first, index === items.length - 1 && styles.last]}>
          {index > 0 && <View style={styles.line} />}
          {renderRow(item)}
        </View>
      )}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  // Spreads over the screen's margins, so that the scroll bar runs along its edge.
  list: { marginHorizontal: -SPACE.lg },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  header: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  ground: { backgroundColor: colors.surfaceContainerLow },
  first: { borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  last: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
  line: { height: 1, marginHorizontal: SPACE.inset, backgroundColor: colors.outlineVariant },
}));
