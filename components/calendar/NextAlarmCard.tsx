import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NextAlarmActions } from '@/components/calendar/NextAlarmActions';
import { PupCard } from '@/components/calendar/PupCard';
import { dayLink } from '@/components/navigation/links';
import { SeriousBadge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { TimeText } from '@/components/ui/TimeText';
import { SPACE } from '@/constants/scales';
import { comingUp, type Countdown } from '@/domain/calendar/coming-up';
import { useEngineState } from '@/hooks/engine-provider';

const RESTING = {
  noRules: { title: 'No alarms yet', text: 'Set your week once, and the pup does the rest.' },
  allOff: { title: 'No alarm coming up', text: 'Every day ahead is OFF. Change a rule to be woken again.' },
};

/** It reads the engine by itself, so that its countdown never draws the month again. */
export function NextAlarmCard(): ReactElement | null {
  const state = useEngineState((whole) => whole);
  const { countdown, ...choices } = comingUp(state);
  const hasUnreadableData = state.unreadable.length > 0;
  const noRules = state.data.rules.length === 0 && !hasUnreadableData;
  const footer = <NextAlarmActions {...choices} noRules={noRules} />;

  if (!countdown) {
    // An unreadable collection may hold alarms, so neither empty-state message is known to be true.
    if (hasUnreadableData) return null;
    const { title, text } = RESTING[noRules ? 'noRules' : 'allOff'];
    return (
      <PupCard pose="sleeping" footer={footer}>
        <Text variant="subhead">{title}</Text>
        <Text variant="detail">{text}</Text>
      </PupCard>
    );
  }

  const { date, label } = countdown;
  const onPress = (): void => router.navigate(dayLink(date));
  return (
    <PupCard
      pose={choices.snoozed ? 'sleeping' : 'standing'}
      link={choices.snoozed ? undefined : { label, onPress }}
      footer={footer}
    >
      <CountdownText {...countdown} hour12={state.locale.hour12} />
    </PupCard>
  );
}

function CountdownText({
  heading,
  time,
  wait,
  serious,
  hour12,
}: Countdown & { hour12: boolean }): ReactElement {
  return (
    <>
      <Text variant="label">{heading}</Text>
      <View style={styles.time}>
        <TimeText time={time} hour12={hour12} />
      </View>
      <View style={styles.wait}>
        <Text variant="detail">{wait}</Text>
        {serious && <SeriousBadge />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  time: { marginVertical: -SPACE.xs },
  // As high as the badge, so that the month stays put whether or not there is one.
  wait: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm, minHeight: 22 },
});
