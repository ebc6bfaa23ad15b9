import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Glyph, Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/scales';
import { makeStyles } from '@/hooks/theme-provider';

interface NoticeLineProps {
  icon: Glyph;
  title: string;
  detail?: string;
  onPress: () => void;
}

/** A notice quiet enough to see every day. */
export function NoticeLine({ icon, title, detail, onPress }: NoticeLineProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.line}>
      <Icon icon={icon} size={18} tone="tertiary" />
      <View style={styles.words}>
        <Text variant="caption" weight="semibold">
          {title}
        </Text>
        {detail ? (
          <Text variant="small" weight="regular" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon icon={ChevronRight} size={18} tone="muted" />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.inset,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceContainerLow,
  },
  words: { flex: 1 },
}));
