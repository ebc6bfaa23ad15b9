import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AccessList } from '@/components/onboarding/AccessList';
import { Dawn, DawnSpace } from '@/components/onboarding/Dawn';
import { LittleMonth } from '@/components/onboarding/LittleMonth';
import { OnboardingPage } from '@/components/onboarding/OnboardingPage';
import { PageControls } from '@/components/onboarding/PageControls';
import { RegionChoice } from '@/components/onboarding/RegionChoice';
import { SeriousFacts } from '@/components/onboarding/SeriousFacts';
import { RegionPicker } from '@/components/region/RegionPicker';
import type { Action } from '@/components/ui/action';
import { Screen } from '@/components/ui/Screen';
import { nextStep } from '@/domain/access/access-steps';
import { changeSettings } from '@/domain/edits/settings';
import { useAccessSteps } from '@/hooks/use-access-steps';
import { useLocale } from '@/hooks/use-app-state';
import { useCloseRequest } from '@/hooks/use-close-request';
import { usePager } from '@/hooks/use-pager';
import { useSave } from '@/hooks/use-save';
import { needsSubdivision } from '@/services/regions';

const PAGE = { calendar: 0, serious: 1, access: 2, region: 3 };
const LAST = PAGE.region;

export function OnboardingScreen(): ReactElement {
  const pager = usePager(0, LAST);
  const { page, turnTo } = pager;
  const { steps, asking, ask } = useAccessSteps();
  const locale = useLocale();
  const [chosen, setChosen] = useState<string | null>(null);
  const region = chosen ?? locale.region;
  const [picking, setPicking] = useState(false);
  const save = useSave();
  const scroll = useRef<ScrollView>(null);

  const turnBack = (): void => turnTo(page - 1);
  const turnOn = (): void => turnTo(page + 1);
  const browse = (): void => setPicking(true);
  // The region is saved as shown, so that a later change to the phone's own moves no alarm unseen.
  const finish = (): void => void save(changeSettings({ region, onboarded: true }));

  useCloseRequest(page > 0 && !picking ? turnBack : undefined);
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [page]);

  function unlessSwiping<Given extends unknown[]>(
    press: (...given: Given) => unknown,
  ): (...given: Given) => void {
    return (...given) => void (pager.swiping.get() || press(...given));
  }

  /** Where a page has something to ask, the main button asks it and "Not now" moves on. */
  function actions(): { main: Action; onSkip?: () => void } {
    const step = page === PAGE.access ? nextStep(steps) : undefined;
    if (step?.ask) return { main: { label: step.ask, onPress: () => void ask(step.topic) }, onSkip: turnOn };
    if (page < LAST) return { main: { label: 'Continue', onPress: turnOn } };
    if (chosen === null && (region === null || needsSubdivision(region)))
      return { main: { label: 'Choose your region', onPress: browse }, onSkip: finish };
    return { main: { label: 'Get started', onPress: finish } };
  }

  if (picking) {
    return (
      <RegionPicker
        region={region}
        onClose={() => setPicking(false)}
        onChoose={({ code }) => {
          setChosen(code);
          setPicking(false);
        }}
      />
    );
  }

  const { main, onSkip } = actions();
  return (
    <GestureDetector gesture={pager.pan} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={(event) => pager.width.set(event.nativeEvent.layout.width)}
        style={styles.fill}
      >
        <Screen
          scrollRef={scroll}
          backdrop={<Dawn progress={page / LAST} />}
          header={<DawnSpace />}
          contentStyle={styles.pages}
          footer={
            <PageControls
              page={page}
              count={LAST + 1}
              busy={asking}
              main={{ ...main, onPress: unlessSwiping(main.onPress) }}
              onBack={turnBack}
              onSkip={onSkip}
            />
          }
        >
          <OnboardingPage
            pager={pager}
            index={PAGE.calendar}
            title="Welcome to Sunfetch"
            text="Set your alarms once, as rules. The calendar shows when each day will ring."
          >
            <LittleMonth />
          </OnboardingPage>
          <OnboardingPage
            pager={pager}
            index={PAGE.serious}
            title="Walk to wake up"
            text="Can't be late? Set a Serious Alarm, and help the pup fetch the sun."
          >
            <SeriousFacts />
          </OnboardingPage>
          <OnboardingPage
            pager={pager}
            index={PAGE.access}
            title="Let alarms through"
            text="Sunfetch needs your phone's permission to wake you. Here's why."
          >
            <AccessList steps={steps} onAsk={unlessSwiping(ask)} />
          </OnboardingPage>
          <OnboardingPage
            pager={pager}
            index={PAGE.region}
            title="Know your holidays"
            text="They show on your calendar, and ring as usual until you add a holiday rule."
          >
            <RegionChoice region={region} onBrowse={unlessSwiping(browse)} />
          </OnboardingPage>
        </Screen>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser would take a sideways touch inside the scrolling body for itself.
  pages: { maxWidth: '100%', paddingHorizontal: 0, ...{ touchAction: 'pan-y' } },
});
