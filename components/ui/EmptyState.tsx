import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Pup } from '@/components/art/Pup';
import type { Action } from '@/components/ui/action';
import { Button } from '@/components/ui/Button';
import { circle } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/scales';
import { makeStyles } from '@/hooks/theme-provider';

interface EmptyStateProps {
  title: string;
  text: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({ title, text, action, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.picture}>
        <Pup pose="sleeping" size={124} />
      </View>
      <Text heading={2} variant="subhead" align="center">
        {title}
      </Text>
      <Text tone="muted" align="center" style={styles.text}>
        {text}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.lg },
  picture: {
    ...circle(164),
    marginBottom: SPACE.md,
    paddingBottom: SPACE.md,
    backgroundColor: colors.primaryContainer,
  },
  text: { maxWidth: 340 },
  action: { marginTop: SPACE.lg },
}));
