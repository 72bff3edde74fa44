import type { Purchase } from '@city/contract';
import { createApiClient } from './api-client.ts';
import { chargesFor } from './drivers.ts';
import { signInAsStaff } from './staff.ts';
import type { City } from './start-city.ts';

/** Someone returns the payment by hand at the acquirer, and its webhook tells us. */
export async function returnInPortal(city: City, purchase: Purchase): Promise<void> {
  for (const charge of chargesFor(city, purchase)) {
    const order = await city.standIns.acquirer.orders.save({ ...charge, state: 'REVERSED' });
    await createApiClient(city.apiUrl)('POST /v1/payments/webhook', { body: { order } });
  }
}

/** Whether the console lists the payment as one on which the acquirer and we disagree. */
export async function isListedAsDifference(city: City, purchase: Purchase): Promise<boolean> {
  const staff = await signInAsStaff(city, 'administrator');
  const { differences } = await staff.call('GET /v1/staff/payments/reconciliation');
  return differences.some(({ id }) => id === purchase.id);
}
