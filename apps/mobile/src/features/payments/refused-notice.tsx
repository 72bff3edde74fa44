import { useTexts } from '../../i18n/index.ts';
import { Notice } from '../../ui/index.ts';
import { texts } from './texts.ts';

/** For a form whose order follows the registry, where a refusal's cause changes it or takes Pay away. */
export const RefusedNotice = () => <Notice tone="warning" text={useTexts(texts).lastRefused} />;
