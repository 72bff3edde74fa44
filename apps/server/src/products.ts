import { fareCardProduct, tollProduct } from './features/accounts/index.ts';
import { extensionProduct, parkingProduct } from './features/parking/index.ts';
import type { Products } from './features/payments/index.ts';

/** Everything that can be paid for. */
export const products: Products = {
  parking: parkingProduct,
  parkingExtension: extensionProduct,
  fareCardRecharge: fareCardProduct,
  tollRecharge: tollProduct,
};
