import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { Glyph, type GlyphProps } from './Glyph';

export function HorseshoeGlyph({ size, color }: GlyphProps): ReactElement {
  return (
    <Glyph size={size} color={color}>
      <Path d="M4.5 2.5L9.3 3.5C8 6.5 7 9.3 7 12.3C7 15.4 9.1 17.4 12 17.4S17 15.4 17 12.3C17 9.3 16 6.5 14.7 3.5L19.5 2.5V5C20.8 7.5 21.5 10 21.5 12.5C21.5 18 17.5 22 12 22S2.5 18 2.5 12.5C2.5 10 3.2 7.5 4.5 5Z" />
    </Glyph>
  );
}
