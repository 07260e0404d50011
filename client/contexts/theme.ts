import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from '@/constants/theme';

/** Needs no provider, so the error screen can use it. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
