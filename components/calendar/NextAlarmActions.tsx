import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Plus from 'lucide-react-native/icons/plus';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/scales';
import type { ComingUp } from '@/domain/calendar/coming-up';
import { joinWithAnd } from '@/domain/lists';
import { skipAlarm, stopRing, undoSkip } from '@/domain/rings/actions';
import { occurrenceId } from '@/domain/rings/ids';
import { formatTime } from '@/domain/time/format';
import { useEngine } from '@/hooks/engine-provider';
import { makeStyles } from '@/hooks/theme-provider';
import { useLocale } from '@/hooks/use-app-state';

interface NextAlarmActionsProps extends Omit<ComingUp, 'countdown'> {
  noRules: boolean;
}

export function NextAlarmActions({
  snoozed,
  skippable,
  skipped,
  noRules,
}: NextAlarmActionsProps): ReactElement {
  const styles = useStyles();
  const engine = useEngine();
  const { hour12 } = useLocale();
  const skippedTimes = joinWithAnd(skipped.map(({ time }) => formatTime(time, hour12)));

  function stop(id: string): void {
    engine.device.haptics.play('tap');
    void engine.act(stopRing(id));
  }

  function undoSkips(): void {
    for (const alarm of skipped) void engine.act(undoSkip(occurrenceId(alarm)));
  }

  // Each button lies where the one that follows it does not, so a double tap cannot skip the next alarm too.
  return (
    <>
      {snoozed && (
        <Button
          label="Stop"
          size="small"
          onPress={() => stop(snoozed.id)}
          style={[styles.item, styles.stop]}
        />
      )}
      {skipped.length > 0 && (
        <View style={[styles.item, styles.skipped]}>
          <Icon icon={BellOff} size={18} tone="muted" />
          <Text role="status" variant="detail" weight="medium" tone="onSurface" style={styles.skippedText}>
            {`${skippedTimes} skipped`}
          </Text>
          <Button label="Undo" variant="text" size="small" onPress={undoSkips} />
        </View>
      )}
      {skippable && (
        <Button
          label="I'm already up"
          icon={Sunrise}
          size="small"
          onPress={() => void engine.act(skipAlarm(skippable))}
          style={[styles.item, styles.skip]}
        />
      )}
      {noRules && (
        <Button
          label="Create your weekly rule"
          icon={Plus}
          size="small"
          onPress={() => router.navigate('/rules')}
          style={styles.item}
        />
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  item: { marginHorizontal: SPACE.md, marginBottom: SPACE.md },
  stop: { alignSelf: 'flex-end', minWidth: 104 },
  skip: { alignSelf: 'flex-start' },
  skipped: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surface,
  },
  skippedText: { flex: 1 },
}));
