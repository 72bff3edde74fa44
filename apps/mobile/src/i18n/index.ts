export { LocaleContext, useFormat, useIsRightToLeft, useLocale, useTexts } from '@city/client';
export { commonTexts } from './common-texts.ts';
