import {
  LONGEST_STAY_MINUTES,
  MAX_PRICE_FILS,
  MAX_PRICE_STEPS,
  MAX_RATE_FILS,
  PARKING_STEP_MINUTES,
  WEEKDAYS,
} from '@city/domain';
import { Type } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { importing, importingPlaces } from '../imports.ts';
import { Day, edit, Exact, Nullable, Text } from '../shapes.ts';
import { TariffException, TimeOfDay, TypedZoneCode } from './zones.ts';

const ByCode = Type.Object({ id: TypedZoneCode });
const ByVersion = Type.Object({ id: TypedZoneCode, firstDay: Day });
const ByName = Type.Object({ id: Text(100) });
const Name = Exact({ en: Text(100), ar: Text(100) });
const Codes = Type.Array(TypedZoneCode, { minItems: 1 });
const Rate = Type.Integer({ minimum: 1, maximum: MAX_RATE_FILS });
const Price = Type.Integer({ minimum: 1, maximum: MAX_PRICE_FILS });
const hours = { from: TimeOfDay, to: TimeOfDay };
const Periods = Type.Array(Exact({ ...hours, rateFilsPerHour: Type.Optional(Rate) }), {
  maxItems: 48,
});
const stayAndHours = {
  maxMinutes: Type.Integer({ minimum: PARKING_STEP_MINUTES, maximum: LONGEST_STAY_MINUTES }),
  schedule: Nullable(Type.Record(Type.Enum(WEEKDAYS), Periods)),
};

export const zoneStaffEndpoints = defineEndpoints({
  'POST /v1/staff/zones/import': {
    ...importingPlaces,
    summary: 'Import a file of zones, all or none, or see what it would change',
  },
  'GET /v1/staff/zones/:id/sign': {
    audience: 'administrator',
    summary: 'Download a zone’s street sign as a PDF, with a QR code that opens Start parking',
    params: ByCode,
    downloads: true,
  },
  'PUT /v1/staff/zones/:id/tariff': {
    ...edit,
    summary: 'Give a zone a rate, longest stay and paid hours of its own',
    params: ByCode,
    body: Exact({ rateFilsPerHour: Rate, ...stayAndHours }),
  },
  'DELETE /v1/staff/zones/:id': {
    ...edit,
    summary: 'Retire a zone; what is paid for runs on, and importing it again brings it back',
    params: ByCode,
  },
  'POST /v1/staff/tariffs/import': {
    ...importing,
    summary: 'Import a JSON file of named tariffs, all or none, or see what it would change',
  },
  'PUT /v1/staff/tariffs/:id/versions/:firstDay': {
    ...edit,
    summary: 'Set a named tariff’s terms from today or a later day; running sessions keep theirs',
    params: ByVersion,
    body: Exact({
      name: Name,
      prices: Type.Array(
        Exact({
          minutes: Type.Integer({ minimum: 1, maximum: LONGEST_STAY_MINUTES }),
          totalFils: Price,
        }),
        { minItems: 1, maxItems: MAX_PRICE_STEPS },
      ),
      capFils: Nullable(Price),
      ...stayAndHours,
    }),
  },
  'DELETE /v1/staff/tariffs/:id/versions/:firstDay': {
    ...edit,
    summary: 'Call off a change that has not yet come into force',
    params: ByVersion,
  },
  'POST /v1/staff/tariffs/:id/zones': {
    ...edit,
    summary: 'Make zones follow a named tariff',
    params: ByCode,
    body: Exact({ zoneIds: Codes }),
  },
  'GET /v1/staff/tariff-exceptions': {
    audience: 'administrator',
    summary: 'List the holidays, seasons and events',
    response: Type.Array(TariffException),
  },
  'POST /v1/staff/tariff-exceptions/import': {
    ...importing,
    summary: 'Import a JSON file of dated exceptions, all or none, or see what it would change',
  },
  'PUT /v1/staff/tariff-exceptions/:id': {
    ...edit,
    summary: 'Add or change a dated exception',
    params: ByName,
    body: Exact({
      name: Name,
      firstDay: Day,
      lastDay: Day,
      days: Type.Optional(Nullable(Type.Array(Type.Enum(WEEKDAYS), { minItems: 1, maxItems: 7 }))),
      periods: Nullable(Periods),
      events: Type.Optional(
        Type.Array(Exact({ ...hours, rateFilsPerHour: Rate }), { maxItems: 48 }),
      ),
      zoneIds: Nullable(Codes),
      tariffIds: Type.Optional(Nullable(Codes)),
    }),
  },
  'DELETE /v1/staff/tariff-exceptions/:id': {
    ...edit,
    summary: 'Remove a dated exception',
    params: ByName,
  },
});
