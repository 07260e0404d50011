import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useColors } from '@/contexts/theme';

const NAIL_HOLES = [
  { x: 80, y: 68 },
  { x: 74, y: 91 },
  { x: 78, y: 114 },
  { x: 93, y: 132 },
  { x: 147, y: 132 },
  { x: 162, y: 114 },
  { x: 166, y: 91 },
  { x: 160, y: 68 },
];

const PATHS = {
  horseshoe:
    'M78 33L98 38Q103 39 101 45C94 62 85 77 85 95C85 116 100 129 120 129S155 116 155 95C155 77 146 62 139 45Q137 39 142 38L162 33Q166 32 167 36L168 42Q168 45 164 47C172 63 177 78 177 96C177 130 153 153 120 153S63 130 63 96C63 78 68 63 76 47Q72 45 72 42L73 36Q74 32 78 33Z',
  heart:
    'M120 114C108 106 97 97 97 86C97 72 114 68 120 80C126 68 143 72 143 86C143 97 132 106 120 114Z',
  cross: 'M120 88v12m-6-6h12',
  sparkles: 'M195 60v12m-6-6h12M44 104v9m-4.5-4.5h9',
};

export function HealthScene(): ReactElement {
  const colors = useColors();

  return (
    <>
      <Path d={PATHS.horseshoe} fill={colors.primary} />
      <G fill={colors.surface}>
        {NAIL_HOLES.map(({ x, y }) => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={2.8} />
        ))}
      </G>
      <Path d={PATHS.heart} fill={colors.health} />
      <Path d={PATHS.cross} fill="none" stroke={colors.surface} strokeWidth={3.5} />
      <Path d={PATHS.sparkles} fill="none" stroke={colors.accent} strokeWidth={3} />
    </>
  );
}
