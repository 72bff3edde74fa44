import { useTexts } from '../../i18n/index.ts';
import { Notice } from '../../ui/index.ts';
import { texts } from './texts.ts';

/** For a Pay that was refused, once the order has changed or gone and its reason no longer shows. */
export function RefusedNotice() {
  const { title, hint } = useTexts(texts).otherFailure;
  return <Notice tone="warning" text={`${title}. ${hint}`} />;
}
