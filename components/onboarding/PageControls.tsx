import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from '@/components/ui/action';
import { Button } from '@/components/ui/Button';
import { SPACE, TOUCH_TARGET } from '@/constants/scales';
import { makeStyles } from '@/hooks/theme-provider';

interface PageControlsProps {
  page: number;
  count: number;
  main: Action;
  busy: boolean;
  onBack: () => void;
  /** Moves on without the main action. */
  onSkip?: () => void;
}

export function PageControls({ page, count, main, busy, onBack, onSkip }: PageControlsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <View style={styles.start}>
          {page > 0 && (
            <Button label="Back" variant="text" size="small" onPress={onBack} style={styles.link} />
          )}
        </View>
        <View accessible role="img" aria-label={`Page ${page + 1} of ${count}`} style={styles.dots}>
          {Array.from({ length: count }, (_, index) => (
            <View key={index} style={[styles.dot, index === page && styles.current]} />
          ))}
        </View>
        <View style={styles.end}>
          {onSkip && (
            <Button label="Not now" variant="text" size="small" onPress={onSkip} style={styles.link} />
          )}
        </View>
      </View>
      <Button {...main} busy={busy} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  controls: { gap: SPACE.xs, marginTop: -SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
  start: { flex: 1, alignItems: 'flex-start' },
  end: { flex: 1, alignItems: 'flex-end' },
  link: { paddingHorizontal: SPACE.sm },
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: SPACE.xs, backgroundColor: colors.outlineVariant },
  current: { width: SPACE.xl, backgroundColor: colors.primary },
}));
