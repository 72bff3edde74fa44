export { commonTexts } from './common-texts.ts';
export { LocaleContext, useFormat, useIsRightToLeft, useLocale, useTexts } from './locale.ts';
