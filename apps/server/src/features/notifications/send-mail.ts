import pMap from 'p-map';
import { unlessOutage } from '../../platform/outside-service.ts';
import type { NotificationsContext } from './context.ts';
import { drainChannel } from './drain-channel.ts';

const BATCH_SIZE = 40;
const CALLS_AT_ONCE = 8;

export function sendMail(context: NotificationsContext): Promise<void> {
  const { log, notifier } = context;
  return drainChannel(context, 'email', BATCH_SIZE, async (deliveries) => {
    const results = await pMap(
      deliveries,
      ({ address, wording }) => unlessOutage(log, notifier.sendMail({ to: address, ...wording })),
      { concurrency: CALLS_AT_ONCE },
    );
    if (results.includes(false)) log.warn('the mail server refused an address');
    return deliveries.filter((_, index) => results[index] === undefined);
  });
}
