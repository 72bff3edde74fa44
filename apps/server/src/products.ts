import { fareCardProduct, tollProduct } from './features/accounts/index.ts';
import { renewalProduct } from './features/licence/index.ts';
import { extensionProduct, parkingProduct } from './features/parking/index.ts';
import type { Products } from './features/payments/index.ts';
import { permitProduct } from './features/permits/index.ts';
import { testProduct } from './features/vehicle-tests/index.ts';

/** Everything that can be paid for. */
export const products: Products = {
  parking: parkingProduct,
  parkingExtension: extensionProduct,
  permit: permitProduct,
  fareCardRecharge: fareCardProduct,
  tollRecharge: tollProduct,
  licenceRenewal: renewalProduct,
  vehicleTest: testProduct,
};
