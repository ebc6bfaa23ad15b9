import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow, useShallow } from 'zustand/shallow';

import { DeleteButton } from '@/components/editor/DeleteButton';
import { sourceEditorLink } from '@/components/navigation/links';
import { KINDS } from '@/components/rules/kinds';
import { Badge, SeriousBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { WeekdayDiscs } from '@/components/ui/WeekdayDiscs';
import { SPACE } from '@/constants/scales';
import { ruleName } from '@/domain/describe';
import { setRuleEnabled } from '@/domain/edits/rules';
import { deleteEntries, type Entry, entryKey, entryStanding } from '@/domain/rules/list';
import { summarize, type Summary } from '@/domain/rules/summary';
import { formatShortDate } from '@/domain/time/format';
import { useEngineState } from '@/hooks/engine-provider';
import { useTheme } from '@/hooks/theme-provider';
import { useLocale, useToday } from '@/hooks/use-app-state';
import { useKindGate } from '@/hooks/use-kind-gate';
import { useSave } from '@/hooks/use-save';
import { regionName } from '@/services/regions';
import type { Rule } from '@/types/rule';

function RuleSwitch({ rule }: { rule: Rule }): ReactElement {
  const save = useSave();
  return (
    <Switch
      label={`${ruleName(rule)} rule`}
      value={rule.enabled}
      onChange={(on) =>
        void save(setRuleEnabled(rule.id, on), { confirm: on ? 'Switched on' : 'Switched off' })
      }
    />
  );
}

/** Every edit creates a new schedule, so the card subscribes to its own summary and not to the schedule. */
function useSummary(entry: Entry): Summary {
  return useEngineState(
    useShallow(({ outlook, holidays, today, locale }) =>
      summarize(entry, {
        schedule: outlook.schedule,
        holidays,
        today,
        hour12: locale.hour12,
        regionName: locale.region && regionName(locale.region),
      }),
    ),
  );
}

interface EntryCardProps {
  entry: Entry;
}

/** `listEntries` wraps an unchanged record in a new `entry` object after every edit. */
function arePropsEqual(previous: EntryCardProps, next: EntryCardProps): boolean {
  return shallow(previous.entry, next.entry);
}

export const EntryCard = memo(function EntryCard({ entry }: EntryCardProps): ReactElement {
  const { colors } = useTheme();
  const { firstWeekday } = useLocale();
  const today = useToday();
  const zone = useEngineState((state) => state.zone);
  const entitlement = useEngineState((state) => state.entitlement);
  const gate = useKindGate();
  const { headline, detail, serious } = useSummary(entry);

  const { name, bar } = KINDS[entry.kind];
  const standing = entryStanding(entry, entitlement, zone, today);
  const { state } = standing;
  const active = state === 'on' || state === 'grace';
  const editable = state === 'on' || state === 'off';
  const lock =
    state === 'grace'
      ? `Rings until ${formatShortDate(standing.until, today)}`
      : state === 'lapsed' && 'Inactive';
  const open = (): void => router.navigate(sourceEditorLink(entry));

  function control(): ReactElement | undefined {
    if (editable) return 'rule' in entry ? <RuleSwitch rule={entry.rule} /> : undefined;
    return (
      <DeleteButton
        edit={deleteEntries([entry])}
        label={`Delete ${headline}, ${detail}`}
        question={`Delete this ${name.toLowerCase()}?`}
        consequence={`${headline}, ${detail}. ${active ? 'Its alarms stop at once.' : "This can't be undone."}`}
      />
    );
  }

  return (
    <Card
      testID={entryKey(entry)}
      label={[name, headline, detail, serious && 'Serious', lock].filter(Boolean).join(', ')}
      bar={colors[bar]}
      inactive={!active}
      chevron={editable && !('rule' in entry)}
      trailing={control()}
      onPress={state === 'past' ? undefined : () => (state === 'lapsed' ? gate(entry.kind, open) : open())}
    >
      <View style={styles.top}>
        <Text variant="subhead" style={styles.headline}>
          {headline}
        </Text>
        {serious && active && <SeriousBadge />}
      </View>
      {entry.kind === 'weekday' ? (
        <WeekdayDiscs weekdays={entry.rule.weekdays} firstWeekday={firstWeekday} inactive={!active} />
      ) : (
        <Text variant="detail" tone="muted">
          {state === 'past' ? `${name} · ${detail}` : detail}
        </Text>
      )}
      {lock && <Badge label={lock} icon={Lock} tint={active ? 'tertiary' : 'neutral'} />}
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  headline: { flexShrink: 1 },
});
