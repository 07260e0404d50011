import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { Glyph, type GlyphProps } from './Glyph';

export function HorseGlyph({ size, color }: GlyphProps): ReactElement {
  return (
    <Glyph size={size} color={color}>
      <Path d="M22.5 17C21.5 9.5 17.5 4.7 11 4.5L8 1.8V5.3C7 5.9 6.3 6.7 5.8 7.7L2 14.7C1.5 15.7 1.7 16.7 2.6 17.3L3.2 17.7C4.2 18.3 5.3 18 6 17.1L7.7 15C10.1 14.8 11.8 13.7 12.4 11.8C14.2 15 14.5 18.5 13.3 22" />
      <Path d="M8.6 9.5h.01" />
    </Glyph>
  );
}
