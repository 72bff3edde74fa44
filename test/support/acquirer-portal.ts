import type { Purchase } from '@city/contract';
import { createApiClient } from './api-client.ts';
import { chargesFor } from './drivers.ts';
import type { City } from './start-city.ts';

/** Someone returns the payment by hand at the acquirer, and its webhook tells us. */
export async function returnInPortal(city: City, purchase: Purchase): Promise<void> {
  for (const charge of chargesFor(city, purchase)) {
    const order = await city.standIns.acquirer.orders.save({ ...charge, state: 'REVERSED' });
    await createApiClient(city.apiUrl)('POST /v1/payments/webhook', { body: { order } });
  }
}
