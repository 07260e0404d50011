import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { brandColors } from '@/constants/theme';
import { horsePaths } from './horsePaths';

interface LogoProps {
  size: number;
}

/** Uses `brandColors`, not the active theme, so it always matches the launcher icon. */
export function Logo({ size }: LogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 300 300" aria-hidden>
      <Rect width={300} height={300} rx={66} fill={brandColors.green} />
      <G transform="translate(26 34)" fill={brandColors.gold}>
        <Path d={horsePaths.headAndNeck} />
        <Path d={horsePaths.farEar} />
        <Path d={horsePaths.forelock} />
        <Path d={horsePaths.mane} />
        <Path d={horsePaths.eye} fill={brandColors.green} />
        <Path d={horsePaths.nostril} fill={brandColors.green} />
      </G>
    </Svg>
  );
}
