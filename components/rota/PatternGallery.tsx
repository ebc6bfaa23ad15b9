import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Group, GroupSection } from '@/components/ui/Group';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PATTERN_GROUPS, USUAL_SHIFTS } from '@/constants/rota-patterns';
import { RADIUS, SPACE } from '@/constants/scales';
import { spokenCycle } from '@/domain/rota/wording';
import { useShiftColors } from '@/hooks/use-shift-colors';

export function PatternGallery({ onPick }: { onPick: (pattern: string) => void }): ReactElement {
  return (
    <>
      {PATTERN_GROUPS.map(({ title, patterns }) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <Group>
            {patterns.map((common) => (
              <Touchable
                key={common.name}
                aria-label={`${common.name}: ${spokenCycle(common.pattern, USUAL_SHIFTS)}`}
                onPress={() => onPick(common.pattern)}
                style={styles.choice}
              >
                <GroupSection>
                  <View style={styles.words}>
                    <Text weight="medium" style={styles.name}>
                      {common.name}
                    </Text>
                    <Text variant="caption" tone="muted">{`${common.pattern.length} days`}</Text>
                  </View>
                  <CyclePicture pattern={common.pattern} />
                </GroupSection>
              </Touchable>
            ))}
          </Group>
        </Fragment>
      ))}
    </>
  );
}

/** A fortnight to a line, or a cycle of sixteen days on one. */
function CyclePicture({ pattern }: { pattern: string }): ReactElement {
  const colorsOf = useShiftColors();
  const width = pattern.length === 16 ? '5.4%' : '6.3%';
  return (
    <View aria-hidden style={styles.picture}>
      {[...pattern].map((code, index) => {
        const shift = USUAL_SHIFTS.find((usual) => usual.code === code);
        const { color, container } = colorsOf(shift);
        return (
          <View
            key={index}
            style={[
              styles.day,
              { width, backgroundColor: container, borderColor: shift ? color : container },
            ]}
          >
            {shift && (
              <Text variant="small" weight="bold" allowFontScaling={false} style={{ color }}>
                {code}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { borderRadius: RADIUS.md },
  words: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  name: { flex: 1 },
  picture: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 3 },
  day: {
    height: 22,
    marginRight: '0.8%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 6,
  },
});
