import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useColors } from '@/contexts/theme';
import { horsePaths } from './horsePaths';

const PATHS = {
  doorway: 'M88 156V65a47 47 0 0 1 94 0v91Z',
  doorBrace: 'M102 118h66v32h-66Zl66 32m0-32l-66 32',
  hingesAndLatch: 'M174 121h9M174 147h9M87 126h9',
  groundAndGrass: 'M66 159h124M74 158q0-6-4-9m7 9q0-8 3-13',
};

export function StableScene(): ReactElement {
  const colors = useColors();

  return (
    <>
      <Path d={PATHS.doorway} fill={colors.background} stroke={colors.border} strokeWidth={6} />
      <G transform="translate(50 20) scale(0.54)">
        <Path d={horsePaths.farEar} fill={colors.primary} />
        <Path d={horsePaths.headAndNeck} fill={colors.primary} />
        <Path d={horsePaths.mane} fill={colors.primary} />
        <Path d={horsePaths.forelock} fill={colors.primary} />
        <Path d={horsePaths.eye} fill={colors.surface} />
        <Path d={horsePaths.nostril} fill={colors.surface} />
      </G>
      <Rect x={91} y={108} width={88} height={51} fill={colors.accent} />
      <Rect x={88} y={105} width={94} height={7} rx={3} fill={colors.accent} />
      <Path d={PATHS.doorBrace} fill="none" stroke={colors.surface} strokeWidth={2.5} />
      <Path d={PATHS.hingesAndLatch} fill="none" stroke={colors.primary} strokeWidth={3.5} />
      <Path d={PATHS.groundAndGrass} fill="none" stroke={colors.primary} strokeWidth={2.5} />
    </>
  );
}
