import ChevronRight from 'lucide-react-native/icons/chevron-right';
import InfinityMark from 'lucide-react-native/icons/infinity';
import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Paw } from '@/components/art/Paw';
import { UsesList } from '@/components/serious/UsesList';
import { Icon } from '@/components/ui/Icon';
import { circle } from '@/components/ui/layout';
import { ROW, RowContent } from '@/components/ui/RowContent';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/scales';
import { quotaIn, type UseState } from '@/domain/serious/quota';
import { monthOf } from '@/domain/time/dates';
import { formatMonthDay, monthName } from '@/domain/time/format';
import { useEngineState } from '@/hooks/engine-provider';
import { makeStyles, useTheme } from '@/hooks/theme-provider';
import { useIsPremium, useOutlook, useToday } from '@/hooks/use-app-state';
import type { LocalDate } from '@/types/fields';

const TOKEN = 36;
const TOKEN_GAP = 6;
/** Two gauges this wide fit the narrowest phone. With large text they stack. */
const LEAST_WIDTH = 88;

interface QuotaMeterProps {
  /** The date on show, whose month's use is drawn. Without it, or for a past date, this month's is. */
  date?: LocalDate;
}

/** A row for a `Group`: the Serious uses left. Pressing it lists the dates used and planned. */
export function QuotaMeter({ date }: QuotaMeterProps): ReactElement {
  const premium = useIsPremium();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  return (
    <>
      <Touchable
        testID="quota-meter"
        accessibilityHint="Lists the Serious dates used and planned"
        onPress={() => setOpen(true)}
        style={ROW}
      >
        {premium ? (
          <RowContent
            icon={InfinityMark}
            tint="tertiary"
            title="No limit with Premium"
            subtitle="See the dates used and planned"
          />
        ) : (
          <UsesLeft date={date} />
        )}
        <Icon icon={ChevronRight} tone="muted" />
      </Touchable>
      <Sheet visible={open} title="Serious uses" onClose={close}>
        <UsesList shown={date} onLeave={close} />
      </Sheet>
    </>
  );
}

function UsesLeft({ date }: QuotaMeterProps): ReactElement {
  const styles = useStyles();
  const outlook = useOutlook();
  const today = useToday();
  const uses = useEngineState((state) => state.data.uses);
  const month = monthOf(date && date > today ? date : today);
  const { trials, monthly, resetsOn } = useMemo(
    () => quotaIn(month, outlook, uses, today),
    [month, outlook, uses, today],
  );
  const left = trials.filter((use) => use !== 'spent').length;
  const planned = trials.filter((use) => use === 'planned').length;

  return (
    <View style={styles.gauges}>
      <Gauge
        uses={trials}
        title={`Trials · ${left} of ${trials.length} left`}
        note={planned > 0 ? `${planned} planned` : left > 0 ? 'Used first' : 'All used'}
      />
      <Gauge
        uses={[monthly]}
        title={`${monthName(month)} · ${monthly === 'spent' ? 0 : 1} left`}
        note={`${monthly === 'planned' ? 'Planned, resets' : 'Resets'} ${formatMonthDay(resetsOn)}`}
      />
    </View>
  );
}

function Gauge({ uses, title, note }: { uses: UseState[]; title: string; note: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      style={[
        styles.gauge,
        { flexBasis: Math.max(uses.length * (TOKEN + TOKEN_GAP), LEAST_WIDTH * fontScale) },
      ]}
    >
      <View style={styles.tokens}>
        {uses.map((use, index) => (
          <View key={index} style={[styles.token, styles[use]]}>
            <Paw size={19} {...(use === 'spent' && { hollow: true, color: colors.outline })} />
          </View>
        ))}
      </View>
      <Text variant="caption" weight="semibold">
        {title}
      </Text>
      <Text variant="caption" tone="muted">
        {note}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  gauges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md, paddingVertical: SPACE.xxs },
  gauge: { flexGrow: 1, flexShrink: 1 },
  tokens: { flexDirection: 'row', gap: TOKEN_GAP, marginBottom: TOKEN_GAP },
  token: circle(TOKEN),
  free: { backgroundColor: colors.tertiaryContainer },
  planned: { backgroundColor: colors.tertiaryContainer, borderWidth: 2, borderColor: colors.tertiary },
  spent: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
}));
