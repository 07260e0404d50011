import type { PropsWithChildren, ReactElement } from 'react';
import Svg from 'react-native-svg';

export interface GlyphProps {
  size: number;
  color: string;
}

/** Applies Feather's grid and stroke so custom icons match the rest of the icon set. */
export function Glyph({ size, color, children }: PropsWithChildren<GlyphProps>): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      {children}
    </Svg>
  );
}
