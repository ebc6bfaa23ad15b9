import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { interpolate, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { Daylight } from '@/components/scene/Daylight';
import { BIRD, CLOUD, MOON, starField } from '@/components/scene/scenery';
import { Sprite } from '@/components/scene/Sprite';
import type { LayerProps, Stage } from '@/components/scene/stage';
import type { Point } from '@/constants/artwork';

/** A place in the open sky between the text and the hills, from 0 to 1 each way. */
interface Place extends Point {
  size: number;
}

const MOON_PLACE: Place = { x: 0.74, y: 0.34, size: 1 };
const CLOUDS: Place[] = [
  { x: 0.13, y: 0.3, size: 0.95 },
  { x: 0.88, y: 0.56, size: 0.85 },
  { x: 0.27, y: 0.8, size: 0.5 },
];
const BIRDS: Place[] = [
  { x: 0.77, y: 0.2, size: 1 },
  { x: 0.85, y: 0.12, size: 0.8 },
  { x: 0.88, y: 0.27, size: 0.65 },
];

function placed(
  { width, ceiling, ridge, scale }: Stage,
  { x, y, size }: Place,
): { at: Point; scale: number } {
  return { at: { x: x * width, y: ceiling + y * (ridge - ceiling) }, scale: scale * size };
}

export function Sky(props: LayerProps): ReactElement {
  const { ceiling, ridge, ground } = props.stage;
  const upper = Math.max(ceiling / ground, 0.1);
  const lower = (share: number): number => upper + share * (ridge / ground + 0.03 - upper);
  return (
    <>
      <Daylight
        motion={props.motion}
        paint={({ sky }) => (
          <LinearGradient
            colors={sky}
            locations={[0, upper, lower(0.18), lower(0.46), lower(0.74), lower(1)]}
            style={{ height: ground }}
          />
        )}
      />
      <Stars {...props} field={0} />
      <Stars {...props} field={1} />
      <Moon {...props} />
      {CLOUDS.map((place) => (
        <Cloud key={place.x} {...props} place={place} />
      ))}
      {BIRDS.map((place) => (
        <Bird key={place.x} {...props} place={place} />
      ))}
    </>
  );
}

/** Two fields twinkle in turn. */
function Stars({
  stage: { width, ridge, scale },
  motion: { light, seconds },
  field,
}: LayerProps & { field: number }): ReactElement {
  const twinkle = useAnimatedStyle(() => ({
    opacity:
      interpolate(light.get(), [0.1, 0.8], [1, 0], 'clamp') *
      (0.65 + 0.3 * Math.sin(1.3 * seconds.get() + field * Math.PI)),
  }));
  return <Sprite {...starField(width / scale, ridge / scale, field)} scale={scale} style={twinkle} />;
}

function Moon({ stage, motion: { light, travel } }: LayerProps): ReactElement {
  const setting = useAnimatedStyle(() => ({
    opacity: interpolate(light.get(), [0.2, 0.72], [1, 0], 'clamp'),
    transform: [
      { translateX: 50 * stage.scale * travel.get() },
      { translateY: 40 * stage.scale * travel.get() },
    ],
  }));
  return <Sprite {...MOON} {...placed(stage, MOON_PLACE)} style={setting} />;
}

function Cloud({
  stage,
  motion: { light, morning, seconds },
  place,
}: LayerProps & { place: Place }): ReactElement {
  // It rests while it cannot be seen.
  const time = useDerivedValue(() => (light.get() > 0.55 ? seconds.get() : 0));
  const drift = useAnimatedStyle(() => ({
    opacity: interpolate(light.get(), [0.55, 1], [0, 0.35], 'clamp') + 0.57 * morning.get(),
    transform: [{ translateX: 14 * stage.scale * place.size * Math.sin(time.get() / 5 + 9 * place.x) }],
  }));
  return <Sprite {...CLOUD} {...placed(stage, place)} style={drift} />;
}

function Bird({ stage, motion: { morning, seconds }, place }: LayerProps & { place: Place }): ReactElement {
  const time = useDerivedValue(() => (morning.get() > 0 ? seconds.get() : 0) + 3 * place.size);
  const flight = useAnimatedStyle(() => ({
    opacity: morning.get(),
    transform: [
      { translateX: 10 * stage.scale * Math.sin(time.get() / 2) },
      { translateY: 4 * stage.scale * Math.sin(time.get()) },
      { scaleY: 0.75 + 0.4 * Math.sin(7 * time.get()) },
    ],
  }));
  return <Sprite {...BIRD} {...placed(stage, place)} style={flight} />;
}
