import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Pup, type PupPose } from '@/components/art/Pup';
import type { Action } from '@/components/ui/action';
import { DefaultTone } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/scales';
import { makeStyles } from '@/hooks/theme-provider';
import { useIsNarrow } from '@/hooks/use-is-narrow';

/** With text larger than this, the words need the pup's room. */
const PUP_TEXT_SCALE = 1.5;

interface PupCardProps {
  pose: PupPose;
  /** The words beside the pup. */
  children: ReactNode;
  /** Makes the words and the pup one button. */
  link?: Action;
  /** Controls under them. */
  footer: ReactNode;
}

export function PupCard({ pose, children, link, footer }: PupCardProps): ReactElement {
  const styles = useStyles();
  const narrow = useIsNarrow();
  const { fontScale } = useWindowDimensions();
  const style = [styles.main, narrow && styles.narrow];
  const content = (
    <>
      <View style={styles.words}>{children}</View>
      {fontScale <= PUP_TEXT_SCALE && <Pup pose={pose} size={narrow ? 80 : 108} />}
    </>
  );

  return (
    <DefaultTone value="onPrimaryContainer">
      <View testID="next-alarm" style={styles.card}>
        {link ? (
          <Touchable aria-label={link.label} onPress={link.onPress} style={style}>
            {content}
          </Touchable>
        ) : (
          <View accessible style={style}>
            {content}
          </View>
        )}
        {footer}
      </View>
    </DefaultTone>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { borderRadius: RADIUS.lg, backgroundColor: colors.primaryContainer },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.lg,
  },
  narrow: { paddingVertical: SPACE.sm },
  words: { flex: 1 },
}));
