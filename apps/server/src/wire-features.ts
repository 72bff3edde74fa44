import { authFeature } from './features/auth/index.ts';
import { dashboardFeature } from './features/dashboard/index.ts';
import { isVehicleParking, parkingFeature } from './features/parking/index.ts';
import { paymentsFeature } from './features/payments/index.ts';
import { profileFeature } from './features/profile/index.ts';
import { vehiclesFeature } from './features/vehicles/index.ts';
import { zonesFeature } from './features/zones/index.ts';
import type { Services } from './integrations/index.ts';
import type { Context, Feature } from './platform/feature.ts';
import type { Authenticators } from './platform/http/routes.ts';
import { products } from './products.ts';

/** The one place where a lower feature is handed what it needs of a higher one. */
export function wireFeatures(context: Context, { identity, gateway, registry }: Services) {
  const auth = authFeature({ ...context, identity, registry });
  const authenticators: Authenticators = { user: auth.authenticate };
  const features: Feature[] = [
    auth,
    profileFeature(context),
    vehiclesFeature({ ...context, registry, usageChecks: [isVehicleParking] }),
    zonesFeature(context),
    paymentsFeature({ ...context, gateway, products }),
    parkingFeature(context),
    dashboardFeature(context),
  ];
  return { features, authenticators };
}
