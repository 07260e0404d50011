import Montserrat_400Regular from '@fontsource/montserrat/files/montserrat-latin-400-normal.woff2';
import Montserrat_600SemiBold from '@fontsource/montserrat/files/montserrat-latin-600-normal.woff2';
import Montserrat_700Bold from '@fontsource/montserrat/files/montserrat-latin-700-normal.woff2';
import { TEXT_FONT_FILES } from '@/constants/textFonts';

/** Latin-1 subsets, about a sixth of the size of the complete fonts. */
export const STARTUP_TEXT_FONTS = {
  Montserrat_400Regular,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
};

// The browser downloads a complete font only when a page shows a letter in this range.
for (const [family, url] of Object.entries(TEXT_FONT_FILES)) {
  document.fonts.add(new FontFace(family, `url("${url}")`, { unicodeRange: 'U+0100-1FFF' }));
}
