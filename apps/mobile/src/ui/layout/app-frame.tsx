import type { Locale } from '@city/domain';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { useFonts } from 'expo-font';
import { DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../device/index.ts';
import { LocaleContext } from '../../i18n/index.ts';
import { fonts, IsDarkContext, TextScaleContext, useColors } from '../theme.ts';
import { centredColumn, Directed } from './layout.tsx';

void preventAutoHideAsync();

type Props = PropsWithChildren<{ locale: Locale; isReady: boolean }>;

/** Language, direction, fonts and colours. The splash screen stays until there is something to show. */
export function AppFrame(props: Props) {
  const { fontScale } = useWindowDimensions();
  const { textScale = fontScale } = useDevice();
  return (
    <IsDarkContext value={useColorScheme() === 'dark'}>
      <TextScaleContext value={textScale}>
        {/* The router's own provider gives a browser no insets. */}
        <SafeAreaProvider>
          <Frame {...props} />
        </SafeAreaProvider>
      </TextScaleContext>
    </IsDarkContext>
  );
}

function Frame({ locale, isReady, children }: Props) {
  const { background } = useColors();
  const { left, right } = useSafeAreaInsets();
  const [hasFonts, fontError] = useFonts({
    [fonts.regular]: IBMPlexSansArabic_400Regular,
    [fonts.strong]: IBMPlexSansArabic_600SemiBold,
  });
  const isShown = isReady && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isShown) void hideAsync();
  }, [isShown]);

  return (
    <LocaleContext value={locale}>
      <LocaleProvider direction={locale === 'ar' ? 'rtl' : 'ltr'}>
        <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
          <StatusBar style="auto" />
          <Directed
            style={{
              flex: 1,
              backgroundColor: background,
              paddingHorizontal: Math.max(left, right),
            }}
          >
            <View style={[centredColumn, { flex: 1 }]}>{isShown && children}</View>
          </Directed>
        </ThemeProvider>
      </LocaleProvider>
    </LocaleContext>
  );
}
