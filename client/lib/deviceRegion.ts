import { getLocales } from 'expo-localization';
import { isSupportedCountry, type CountryCode } from 'libphonenumber-js';

const [{ regionCode }] = getLocales();

/** The region in which a phone number without a country code is read. */
export const deviceRegion: CountryCode | undefined =
  regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
