import '@fontsource/ibm-plex-sans-arabic/400.css';
import '@fontsource/ibm-plex-sans-arabic/600.css';
import './global.css';
import { LocaleContext } from '@city/client';
import { LANGUAGE_NAMES, type Locale } from '@city/domain';
import { DirectionProvider, MantineProvider } from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import { Notifications } from '@mantine/notifications';
import { useLayoutEffect, type PropsWithChildren } from 'react';
import { cssVariablesResolver, theme } from './theme.ts';

const useStoredLocale = () =>
  useLocalStorage<Locale>({
    key: 'locale',
    defaultValue: navigator.language.startsWith('ar') ? 'ar' : 'en',
    getInitialValueInEffect: false,
  });

/** The props of a button that offers the other language, in that language. */
export function useLanguageSwitch() {
  const [locale, setLocale] = useStoredLocale();
  const other = locale === 'ar' ? 'en' : 'ar';
  return { lang: other, children: LANGUAGE_NAMES[other], onClick: () => setLocale(other) };
}

export function Appearance({ children }: PropsWithChildren) {
  const [locale] = useStoredLocale();
  const dir = locale === 'ar' ? 'rtl' : 'ltr';
  useLayoutEffect(() => {
    Object.assign(document.documentElement, { lang: locale, dir });
  }, [locale, dir]);

  return (
    <LocaleContext value={locale}>
      <DirectionProvider initialDirection={dir}>
        <MantineProvider
          theme={theme}
          cssVariablesResolver={cssVariablesResolver}
          defaultColorScheme="auto"
        >
          <Notifications position="bottom-center" limit={2} />
          {children}
        </MantineProvider>
      </DirectionProvider>
    </LocaleContext>
  );
}
