import { accountsFeature } from './features/accounts/index.ts';
import { assistantFeature, createRuleAssistant } from './features/assistant/index.ts';
import { auditFeature } from './features/audit/index.ts';
import { authFeature } from './features/auth/index.ts';
import { casesFeature } from './features/cases/index.ts';
import { createDashboardReader, dashboardFeature } from './features/dashboard/index.ts';
import { documentsFeature } from './features/documents/index.ts';
import { enforcementFeature } from './features/enforcement/index.ts';
import { feesFeature } from './features/fees/index.ts';
import { filesFeature } from './features/files/index.ts';
import { forecastFeature } from './features/forecast/index.ts';
import { historyFeature } from './features/history/index.ts';
import { licenceFeature, requireFreshLicence } from './features/licence/index.ts';
import { locationsFeature } from './features/locations/index.ts';
import { notificationsFeature } from './features/notifications/index.ts';
import { isVehicleParking, parkingFeature, sessionCover } from './features/parking/index.ts';
import { paymentsFeature } from './features/payments/index.ts';
import { hasVehiclePermit, permitCover, permitsFeature } from './features/permits/index.ts';
import { privacyFeature } from './features/privacy/index.ts';
import { profileFeature } from './features/profile/index.ts';
import { reportsFeature } from './features/reports/index.ts';
import { rewardsFeature } from './features/rewards/index.ts';
import { servicesFeature } from './features/services/index.ts';
import { staffFeature } from './features/staff/index.ts';
import { hasComingTest, vehicleTestsFeature } from './features/vehicle-tests/index.ts';
import { vehiclesFeature } from './features/vehicles/index.ts';
import { zonesFeature } from './features/zones/index.ts';
import { encrypted } from './integrations/file-store/index.ts';
import type { Services } from './integrations/index.ts';
import type { Context, Feature } from './platform/feature.ts';
import type { Authenticators } from './platform/http/routes.ts';
import { products } from './products.ts';

/** The one place where a lower feature is handed what it needs of a higher one. */
export function wireFeatures(context: Context, services: Services) {
  const { identity, gateway, registry, operators, notifier } = services;
  const fileStore = encrypted(services.fileStore, context.encryption);
  const readDashboard = createDashboardReader(context);
  const auth = authFeature({ ...context, identity, registry, readDashboard });
  const enforcement = enforcementFeature({ ...context, coverSources: [sessionCover, permitCover] });
  const staff = staffFeature({ ...context, staffProvider: services.staffProvider });
  const authenticators: Authenticators = {
    user: auth.authenticate,
    machine: enforcement.authenticate,
    staff: staff.authenticate,
  };
  const features: Feature[] = [
    auth,
    staff,
    auditFeature(context),
    casesFeature(context),
    feesFeature(context),
    profileFeature(context),
    notificationsFeature({ ...context, notifier }),
    filesFeature({ ...context, fileStore }),
    vehiclesFeature({
      ...context,
      registry,
      usageChecks: [isVehicleParking, hasVehiclePermit, hasComingTest],
    }),
    zonesFeature(context),
    paymentsFeature({
      ...context,
      gateway,
      products,
      beforePricing: {
        licenceRenewal: (userId) => requireFreshLicence({ ...context, registry }, userId),
      },
    }),
    parkingFeature(context),
    forecastFeature(context),
    assistantFeature({ ...context, assistant: createRuleAssistant({ ...context, registry }) }),
    permitsFeature({ ...context, registry, permitOffice: services.permitOffice, fileStore }),
    enforcement,
    accountsFeature({ ...context, operators, products }),
    licenceFeature({ ...context, registry, products }),
    locationsFeature(context),
    vehicleTestsFeature(context),
    rewardsFeature(context),
    reportsFeature({ ...context, fileStore }),
    historyFeature(context),
    documentsFeature({ ...context, registry }),
    servicesFeature(context),
    dashboardFeature(readDashboard),
    privacyFeature({ ...context, fileStore, registry, noteEndedSignIn: auth.noteEndedSignIn }),
  ];
  return { features, authenticators };
}
