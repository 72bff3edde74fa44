import type { Notifier } from '../../integrations/notifier/index.ts';
import type { Context } from '../../platform/context.ts';

export interface NotificationsContext extends Context {
  notifier: Notifier;
}
