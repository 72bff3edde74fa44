import { formats, type Locale, type Localised } from '@city/domain';
import { createContext, use } from 'react';

export const LocaleContext = createContext<Locale>('en');

export const useLocale = () => use(LocaleContext);
export const useIsRightToLeft = () => useLocale() === 'ar';
export const useTexts = <T>(texts: Localised<T>): T => texts[useLocale()];
export const useFormat = () => useTexts(formats);
