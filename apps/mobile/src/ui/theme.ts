import { palettes } from '@city/client';
import { createContext, use } from 'react';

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
  /** Text that never scrolls away grows only this far, to leave room for the rest. */
  pinnedTextScale: 1.4,
};

export const fonts = {
  regular: 'IBMPlexSansArabic_400Regular',
  strong: 'IBMPlexSansArabic_600SemiBold',
};

/** Asked of the system once: in a browser, each `useColorScheme` subscribes anew at every render. */
export const IsDarkContext = createContext(false);

export const TextScaleContext = createContext(1);
export const TextLimitContext = createContext(Infinity);

/** How much larger than usual text is drawn here. */
export const useTextScale = (limit = Infinity) =>
  Math.min(use(TextScaleContext), use(TextLimitContext), limit);

/** From here up, what stands side by side is stacked instead. */
export const useIsTextLarge = () => use(TextScaleContext) >= 1.3;
export const useIsDark = () => use(IsDarkContext);
export const useColors = () => palettes[useIsDark() ? 'dark' : 'light'];
