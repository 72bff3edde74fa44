import { auditSection } from './features/audit/index.ts';
import { plateCheckSection } from './features/enforcement/index.ts';
import { feesSection } from './features/fees/index.ts';
import { forecastSection } from './features/forecast/index.ts';
import { locationsSection } from './features/locations/index.ts';
import { paymentsSection } from './features/payments/index.ts';
import { permitsSection } from './features/permits/index.ts';
import { reportsSection } from './features/reports/index.ts';
import { staffSection } from './features/staff/index.ts';
import { vehicleTestsSection } from './features/vehicle-tests/index.ts';
import { holidaysSection, zonesSection } from './features/zones/index.ts';
import type { Section } from './ui/index.ts';

/** In the order of the menu. Each member of staff starts on the first that their roles allow. */
export const SECTIONS: Section[] = [
  permitsSection,
  reportsSection,
  plateCheckSection,
  vehicleTestsSection,
  paymentsSection,
  zonesSection,
  holidaysSection,
  locationsSection,
  feesSection,
  forecastSection,
  staffSection,
  auditSection,
];
