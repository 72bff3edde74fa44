import { LOCALES, type Locale } from '@city/domain';
import { getLocales } from 'expo-localization';

export function preferredLocale(): Locale {
  const spoken = getLocales().map(({ languageCode }) =>
    LOCALES.find((locale) => locale === languageCode),
  );
  return spoken.find(Boolean) ?? 'en';
}
