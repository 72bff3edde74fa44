import { LONGEST_STAY_MINUTES, MAX_RATE_FILS, PARKING_STEP_MINUTES, WEEKDAYS } from '@city/domain';
import { Type } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Day, Exact, ImportOutcome, Nullable, Text } from '../shapes.ts';
import { TariffException, TimeOfDay, TypedZoneCode } from './zones.ts';

const ByCode = Type.Object({ id: TypedZoneCode });
const ByName = Type.Object({ id: Text(100) });
const Rate = Type.Integer({ minimum: 1, maximum: MAX_RATE_FILS });
const Periods = Type.Array(
  Exact({ from: TimeOfDay, to: TimeOfDay, rateFilsPerHour: Type.Optional(Rate) }),
  { maxItems: 48 },
);

export const zoneStaffEndpoints = defineEndpoints({
  'POST /v1/staff/zones/import': {
    audience: 'administrator',
    summary: 'Import a GeoJSON file of zones, all or none, or see what it would change',
    query: Type.Object({ isDryRun: Type.Boolean() }),
    uploads: true,
    response: ImportOutcome,
  },
  'PUT /v1/staff/zones/:id/tariff': {
    audience: 'administrator',
    summary: 'Set a zone’s rate, longest stay and paid hours',
    params: ByCode,
    body: Exact({
      rateFilsPerHour: Rate,
      maxMinutes: Type.Integer({ minimum: PARKING_STEP_MINUTES, maximum: LONGEST_STAY_MINUTES }),
      schedule: Nullable(Type.Record(Type.Enum(WEEKDAYS), Periods)),
    }),
  },
  'DELETE /v1/staff/zones/:id': {
    audience: 'administrator',
    summary: 'Retire a zone; what is paid for runs on, and importing it again brings it back',
    params: ByCode,
  },
  'GET /v1/staff/tariff-exceptions': {
    audience: 'administrator',
    summary: 'List the holidays and other dated exceptions',
    response: Type.Array(TariffException),
  },
  'PUT /v1/staff/tariff-exceptions/:id': {
    audience: 'administrator',
    summary: 'Add or change a dated exception',
    params: ByName,
    body: Exact({
      name: Exact({ en: Text(100), ar: Text(100) }),
      firstDay: Day,
      lastDay: Day,
      periods: Periods,
      zoneIds: Nullable(Type.Array(TypedZoneCode, { minItems: 1 })),
    }),
  },
  'DELETE /v1/staff/tariff-exceptions/:id': {
    audience: 'administrator',
    summary: 'Remove a dated exception',
    params: ByName,
  },
});
