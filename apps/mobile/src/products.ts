import { rechargeView } from './features/accounts/index.ts';
import { renewalView } from './features/licence/index.ts';
import { extensionView, parkingView } from './features/parking/index.ts';
import type { ProductViews } from './features/payments/index.ts';
import { permitView } from './features/permits/index.ts';
import { testView } from './features/vehicle-tests/index.ts';

/** How the payment screens show each thing that can be bought. */
export const productViews: ProductViews = {
  parking: parkingView,
  parkingExtension: extensionView,
  permit: permitView,
  fareCardRecharge: rechargeView,
  tollRecharge: rechargeView,
  licenceRenewal: renewalView,
  vehicleTest: testView,
};
