import { describeStay } from './describe-stay.ts';
import { grantOutageCover } from './outages/grant-cover.ts';
import { holdVehicle, releaseVehicle } from './purchase-statements.ts';
import { withdrawStay, type StaySale } from './stays.ts';

/** What every parking product has in common. */
export const stayProduct = {
  kind: 'parking',
  service: 'payForParking',
  describe: describeStay,
  subjectOf: ({ plate, zone }: StaySale['item']) => ({ plate, zoneId: zone.id }),
  hold: holdVehicle,
  release: releaseVehicle,
  excuse: grantOutageCover,
  withdraw: withdrawStay,
} as const;
