import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useColors } from '@/contexts/theme';

const POLE_Y_POSITIONS = [76, 99, 122];
const STRIPE_X_POSITIONS = [80, 112, 144];
const POST_X_POSITIONS = [56, 176];

const PATHS = {
  ground: 'M44 151h152',
  flag: 'M4 35l20 7-20 7Z',
  grass: 'M96 150q0-5-4-8m7 8q0-7 4-11M146 150q0-5 4-8',
};

export function TrainingScene(): ReactElement {
  const colors = useColors();

  return (
    <>
      <Path d={PATHS.ground} fill="none" stroke={colors.border} strokeWidth={2.5} />
      {POLE_Y_POSITIONS.map((y) => (
        <G key={y}>
          <Rect x={47} y={y} width={146} height={9} rx={4.5} fill={colors.accent} />
          {STRIPE_X_POSITIONS.map((x) => (
            <Rect key={x} x={x} y={y} width={16} height={9} fill={colors.primary} />
          ))}
        </G>
      ))}
      {POST_X_POSITIONS.map((x) => (
        <G key={x} transform={`translate(${x} 0)`} fill={colors.primary}>
          <Path d={PATHS.flag} fill={colors.accent} />
          <Rect x={2.75} y={33} width={2.5} height={28} rx={1.25} />
          <Rect y={58} width={8} height={92} rx={3} />
          <Rect x={-10} y={145} width={28} height={7} rx={3.5} />
        </G>
      ))}
      <Path d={PATHS.grass} fill="none" stroke={colors.training} strokeWidth={2.5} />
    </>
  );
}
