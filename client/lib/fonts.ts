import { TEXT_FONT_FILES } from '@/constants/textFonts';

/** The text fonts that must load before the first screen. */
export const STARTUP_TEXT_FONTS = TEXT_FONT_FILES;
