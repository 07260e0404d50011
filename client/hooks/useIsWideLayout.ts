import { useWindowDimensions } from 'react-native';
import { SIDEBAR_MIN_WINDOW_WIDTH } from '@/constants/theme';

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= SIDEBAR_MIN_WINDOW_WIDTH;
}
