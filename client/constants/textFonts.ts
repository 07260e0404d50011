import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';

export const TEXT_FONT_FILES = {
  Montserrat_400Regular,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
};
