import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/scales';
import { makeStyles } from '@/hooks/theme-provider';

interface GroupProps {
  children: ReactNode;
  /** Names the choice, when the rows are radio rows. */
  radioLabel?: string;
}

/** Rows on one rounded ground, with a line between them. */
export function Group({ children, radioLabel }: GroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View role={radioLabel ? 'radiogroup' : undefined} aria-label={radioLabel} style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

/** Free content inside a group, padded like a row. */
export function GroupSection({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.section}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  group: { borderRadius: RADIUS.md, backgroundColor: colors.surfaceContainerLow },
  divider: { height: 1, marginHorizontal: SPACE.inset, backgroundColor: colors.outlineVariant },
  section: { gap: SPACE.sm, paddingVertical: SPACE.md, paddingHorizontal: SPACE.inset },
}));
