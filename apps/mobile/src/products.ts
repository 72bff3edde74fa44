import { rechargeView } from './features/accounts/index.ts';
import { extensionView, parkingView } from './features/parking/index.ts';
import type { ProductViews } from './features/payments/index.ts';

/** How the payment screens show each thing that can be bought. */
export const productViews: ProductViews = {
  parking: parkingView,
  parkingExtension: extensionView,
  fareCardRecharge: rechargeView,
  tollRecharge: rechargeView,
};
