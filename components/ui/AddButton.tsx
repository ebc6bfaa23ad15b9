import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import type { Action } from '@/components/ui/action';
import { Icon } from '@/components/ui/Icon';
import { circle } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles } from '@/hooks/theme-provider';

/** The central round add button. A screen draws it for its `add` action. */
export function AddButton({ label, onPress }: Action): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={Plus} size={30} tone="onPrimary" />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    ...circle(64),
    alignSelf: 'center',
    backgroundColor: colors.primary,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.25)',
  },
}));
