import { Feather } from '@react-native-vector-icons/feather';
import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import type { IconName } from '@/types/icons';
import { HorseGlyph } from './art/HorseGlyph';
import { HorseshoeGlyph } from './art/HorseshoeGlyph';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'text', size = 20 }: IconProps): ReactElement {
  const glyphProps = { size, color: useColors()[color] };
  if (name === 'horse') return <HorseGlyph {...glyphProps} />;
  if (name === 'horseshoe') return <HorseshoeGlyph {...glyphProps} />;
  return <Feather name={name} aria-hidden {...glyphProps} />;
}
