import { palettes } from '@city/client';
import { useColorScheme } from 'react-native';

export type { ColorName, Tone } from '@city/client';

export const metrics = {
  margin: 20,
  gap: 12,
  cardPadding: 16,
  cardRadius: 20,
  controlRadius: 16,
  buttonHeight: 52,
  touchTarget: 48,
  columnWidth: 520,
  shadow: '0 2px 10px #101B2B29',
};

export const fonts = {
  regular: 'IBMPlexSansArabic_400Regular',
  strong: 'IBMPlexSansArabic_600SemiBold',
};

export const useIsDark = () => useColorScheme() === 'dark';
export const useColors = () => palettes[useIsDark() ? 'dark' : 'light'];
