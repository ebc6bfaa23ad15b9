import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { circle } from '@/components/ui/layout';
import { makeStyles } from '@/hooks/theme-provider';

/** The picture of a radio button or, when `square`, of a checkbox. */
export function CheckMark({ checked, square = false }: { checked: boolean; square?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, square && styles.square, checked && styles.checked]}>
      {checked && <Icon icon={Check} size={16} tone="onPrimary" />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  mark: { ...circle(24), borderWidth: 2, borderColor: colors.outline },
  square: { borderRadius: 6 },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
