import type { FeatherIconName } from '@react-native-vector-icons/feather';

export type IconName = FeatherIconName | 'horse' | 'horseshoe';
