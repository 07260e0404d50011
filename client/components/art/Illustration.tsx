import type { ComponentType, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/contexts/theme';
import { CalendarScene } from './CalendarScene';
import { HealthScene } from './HealthScene';
import { StableScene } from './StableScene';
import { TrainingScene } from './TrainingScene';

export type IllustrationName = 'horses' | 'health' | 'training' | 'calendar';

interface IllustrationProps {
  name: IllustrationName;
  maxWidth?: number;
}

const ASPECT_RATIO = 4 / 3;
const FULL_SIZE_WINDOW_HEIGHT = 780;

const SCENES: Record<IllustrationName, ComponentType> = {
  horses: StableScene,
  health: HealthScene,
  training: TrainingScene,
  calendar: CalendarScene,
};

/** Hidden from screen readers because the empty state's text carries the meaning. */
export function Illustration({ name, maxWidth = 220 }: IllustrationProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  // On a short screen or with large text, the drawing shrinks to leave room for the words.
  const width = maxWidth * Math.min(1, height / fontScale / FULL_SIZE_WINDOW_HEIGHT) ** 2;
  const colors = useColors();
  const Scene = SCENES[name];

  return (
    <Svg
      width={width}
      height={width / ASPECT_RATIO}
      viewBox="0 0 240 180"
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <Path
        d="M14 100C10 52 52 12 112 6C172 0 222 28 227 82C232 136 204 173 136 175C66 177 18 158 14 100Z"
        fill={colors.surface}
      />
      <Scene />
    </Svg>
  );
}
