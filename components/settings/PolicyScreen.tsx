import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Policy } from '@/constants/policies';
import { RADIUS, SPACE } from '@/constants/scales';
import { makeStyles } from '@/hooks/theme-provider';

export function PolicyScreen({ title, summary, sections }: Policy): ReactElement {
  const styles = useStyles();
  return (
    <Screen title={title}>
      <View style={styles.summary}>
        <Text variant="subhead" weight="medium" tone="onPrimaryContainer">
          {summary}
        </Text>
      </View>
      {sections.map(({ heading, text }) => (
        <View key={heading} style={styles.section}>
          <Text heading={2} variant="button">
            {heading}
          </Text>
          <Text selectable tone="muted">
            {text}
          </Text>
        </View>
      ))}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  summary: {
    padding: SPACE.lg + SPACE.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.primaryContainer,
  },
  section: { gap: SPACE.xs, marginTop: SPACE.md, marginHorizontal: SPACE.xs },
}));
