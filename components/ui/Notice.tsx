import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/ui/action';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TINTS } from '@/components/ui/tints';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/scales';
import { useTheme } from '@/hooks/theme-provider';
import { useAnnouncement } from '@/hooks/use-announcement';

const KINDS = {
  info: { ...TINTS.primary, icon: Info },
  success: { ...TINTS.success, icon: CircleCheck },
  warning: { ...TINTS.tertiary, icon: TriangleAlert },
  error: { ...TINTS.error, icon: CircleAlert },
};

interface NoticeProps {
  kind?: keyof typeof KINDS;
  title?: string;
  text?: string;
  icon?: Glyph;
  action?: Action;
  secondaryAction?: Action;
  onDismiss?: () => void;
}

export function Notice({
  kind = 'info',
  title,
  text,
  icon,
  action,
  secondaryAction,
  onDismiss,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const look = KINDS[kind];
  const actions = [action, secondaryAction].filter((each) => each !== undefined);
  useAnnouncement(title ?? text);

  return (
    <View style={[styles.notice, { backgroundColor: colors[look.ground] }]}>
      <View style={[styles.main, onDismiss && styles.dismissible]}>
        <Icon icon={icon ?? look.icon} tone={look.accent} />
        <View style={styles.body}>
          <View
            role={kind === 'error' ? 'alert' : 'status'}
            accessible
            aria-live="polite"
            style={styles.words}
          >
            {title ? (
              <Text variant="label" tone={look.text}>
                {title}
              </Text>
            ) : null}
            {text ? (
              <Text variant="detail" tone={look.text}>
                {text}
              </Text>
            ) : null}
          </View>
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} onPress={onPress} style={styles.action}>
                <Text variant="label" weight="bold" tone={look.accent}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        </View>
      </View>
      {onDismiss && <IconButton icon={X} label="Dismiss" tone={look.text} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', borderRadius: RADIUS.md },
  main: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACE.md,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.inset,
  },
  // The dismiss button's touch target already pads this side.
  dismissible: { paddingRight: 0 },
  body: { flex: 1 },
  words: { gap: SPACE.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xl, minHeight: SPACE.md },
  action: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACE.sm,
  },
});
