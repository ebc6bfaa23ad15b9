import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Glyph } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import type { Tint } from '@/components/ui/tints';
import { RADIUS, SPACE } from '@/constants/scales';
import { useLargeText } from '@/hooks/use-large-text';

export const ROW: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.md,
  minHeight: 56,
  paddingVertical: 10,
  paddingHorizontal: SPACE.inset,
  borderRadius: RADIUS.md,
};

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  tint?: Tint;
  value?: string;
  /** Something to read, not to press. It becomes part of the row's name. */
  badge?: ReactNode;
}

/** What every kind of row shows. The title comes first, so a row's spoken name begins with it. */
export function RowContent({
  title,
  subtitle,
  icon,
  tint,
  value,
  badge,
  disabled,
}: RowContentProps & { disabled?: boolean }): ReactElement {
  const isLargeText = useLargeText();
  // At half the row's width, a large word would break and a long value would wrap beside a short title.
  const usesIntrinsicWidth = isLargeText || (Boolean(value) && !subtitle);
  return (
    <>
      {icon && <IconDisc icon={icon} tint={disabled ? 'neutral' : tint} />}
      <View style={styles.words}>
        <View style={[styles.titles, usesIntrinsicWidth && styles.intrinsicWidth]}>
          <Text weight="medium" tone={disabled ? 'muted' : undefined}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="detail" tone="muted" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {badge ? <View>{badge}</View> : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // A value too long to share the line drops under the title.
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xxs,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  intrinsicWidth: { flexBasis: 'auto' },
  value: { flexShrink: 1 },
});
