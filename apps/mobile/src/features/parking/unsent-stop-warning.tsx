import { useTexts } from '../../i18n/index.ts';
import { Notice } from '../../ui/index.ts';
import { useUnsentStops } from './stops.ts';
import { texts } from './texts.ts';

export function UnsentStopWarning() {
  const t = useTexts(texts);
  return useUnsentStops()?.length ? <Notice tone="warning" text={t.signOutWarning} /> : null;
}
