import { rechargeView } from './features/accounts/index.ts';
import { extensionView, parkingView } from './features/parking/index.ts';
import type { ProductViews } from './features/payments/index.ts';
import { permitView } from './features/permits/index.ts';

/** How the payment screens show each thing that can be bought. */
export const productViews: ProductViews = {
  parking: parkingView,
  parkingExtension: extensionView,
  permit: permitView,
  fareCardRecharge: rechargeView,
  tollRecharge: rechargeView,
};
