import { formats, isSamePlate, localise, PERMIT_NAMES, PERMIT_STATUS_NAMES } from '@city/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { VehicleRows } from '../vehicles/index.ts';
import { permitLink } from './links.ts';
import { texts } from './texts.ts';

export const permitRows: VehicleRows = (vehicle, { permits = [] }) =>
  permits
    .filter(({ plate, status }) => status !== 'draft' && plate && isSamePlate(plate, vehicle.plate))
    .map(({ id, type, status, zone, validTo }) => ({
      icon: BadgeCheck,
      name: PERMIT_NAMES[type],
      detail: localise((locale) => {
        const { code, date } = formats[locale];
        const standing =
          status === 'active' && validTo
            ? texts[locale].until(date(validTo))
            : PERMIT_STATUS_NAMES[status][locale];
        return zone ? `${code(zone.id)} · ${standing}` : standing;
      }),
      link: permitLink(id),
    }));
