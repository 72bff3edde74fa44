import type { Settings } from '../../platform/settings.ts';
import { connectExpoPush } from './expo-push.ts';
import type { Notifier } from './notifier.ts';
import { connectSmtp } from './smtp.ts';

export { PUSH_LIMITS, type Notifier, type PushOutcome } from './notifier.ts';

export const connectNotifier = (settings: Settings): Notifier => ({
  ...connectExpoPush(settings),
  ...connectSmtp(settings),
});
