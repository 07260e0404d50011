import type { TextStyle, ViewStyle } from 'react-native';

export const brandColors = { green: '#17402F', gold: '#D2B062' };

export const lightColors = {
  background: '#FFFFFF',
  surface: '#F5F3EE',
  border: '#DDDAD2',
  text: '#1C1F1D',
  muted: '#5C635E',
  primary: brandColors.green,
  onPrimary: '#FFFFFF',
  inversePrimary: brandColors.gold,
  accent: brandColors.gold,
  danger: '#AE2424',
  health: '#BE2B2B',
  appointment: '#1D5FBF',
  training: '#1B7A43',
  /** Too light for text: use it for dots and icons only. */
  reminder: '#B86E00',
  switchThumb: '#FFFFFF',
  scrim: '#0C151180',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0C1511',
  surface: '#16251D',
  border: '#2A3D32',
  text: '#EEF0EC',
  muted: '#A3ADA6',
  primary: brandColors.gold,
  onPrimary: '#0C1511',
  inversePrimary: '#1B6B3D',
  accent: '#3F7A5C',
  danger: '#FF8078',
  health: '#FF8078',
  appointment: '#7DB2FF',
  training: '#5FD08D',
  reminder: '#FFB030',
  switchThumb: '#EEF0EC',
  scrim: '#000000B3',
};

/** Returns a `#RRGGBB` color at 13% opacity. */
export function toTint(color: string): string {
  return `${color}21`;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { input: 12, card: 20, sheet: 28, pill: 999 };
export const sizes = { touchTarget: 44, input: 48, button: 52, floatingButton: 56 };

export const SIDEBAR_MIN_WINDOW_WIDTH = 1024;

export const contentColumn: ViewStyle = { width: '100%', maxWidth: 720, alignSelf: 'center' };

export const formColumn: ViewStyle = {
  ...contentColumn,
  maxWidth: 560,
  paddingHorizontal: spacing.lg,
};

export const fonts = {
  regular: 'Montserrat_400Regular',
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
};

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
