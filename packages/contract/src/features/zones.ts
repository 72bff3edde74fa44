import { WEEKDAYS, ZONE_TYPES } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints, refusal } from '../define-endpoints.ts';
import { Day, Fils, Localised, Nullable, Outline, Text } from '../shapes.ts';

export const TypedZoneCode = Text(40);

export const ZoneSummary = Type.Object({
  id: Type.String(),
  name: Localised,
  type: Type.Enum(ZONE_TYPES),
  rateFilsPerHour: Fils,
  maxMinutes: Type.Integer(),
});
export type ZoneSummary = Static<typeof ZoneSummary>;

export const TimeOfDay = Type.String({ pattern: '^(([01]\\d|2[0-3]):[0-5]\\d|24:00)$' });
const PaidPeriods = Type.Array(
  Type.Object({ from: TimeOfDay, to: TimeOfDay, rateFilsPerHour: Type.Optional(Fils) }),
);

/** Null where every hour is paid. */
const Schedule = Nullable(Type.Record(Type.Enum(WEEKDAYS), PaidPeriods));

const TariffVersion = Type.Object({
  versionId: Type.Integer(),
  tariffId: Type.String(),
  name: Localised,
  firstDay: Day,
  prices: Type.Array(Type.Object({ minutes: Type.Integer(), totalFils: Fils })),
  schedule: Schedule,
  maxMinutes: Type.Integer(),
  capFils: Nullable(Fils),
});
export type TariffVersion = Static<typeof TariffVersion>;

/** Hours that replace the schedule on every one of their days. */
const SpecialHours = Type.Object({
  id: Type.String(),
  name: Localised,
  firstDay: Day,
  lastDay: Day,
  periods: PaidPeriods,
  /** Null for every zone that has a schedule. */
  zoneIds: Nullable(Type.Array(Type.String())),
});

export const TariffException = Type.Object({
  ...SpecialHours.properties,
  days: Nullable(Type.Array(Type.Enum(WEEKDAYS))),
  periods: Nullable(PaidPeriods),
  events: Type.Array(Type.Object({ from: TimeOfDay, to: TimeOfDay, rateFilsPerHour: Fils })),
  /** Their zones are added to `zoneIds`. With neither, it is for every zone. */
  tariffIds: Nullable(Type.Array(Type.String())),
});
export type TariffException = Static<typeof TariffException>;

const Zone = Type.Object({
  ...ZoneSummary.properties,
  /** What else people call it, such as "JLT". */
  otherNames: Type.Array(Type.String()),
  capacity: Type.Integer(),
  /** With one, the rate is its first hour's price today, and the stay and schedule are its own. */
  tariffId: Nullable(Type.String()),
  schedule: Schedule,
  polygon: Outline,
});
export type Zone = Static<typeof Zone>;

const endpoints = defineEndpoints({
  'GET /v1/zones': {
    audience: 'public',
    summary: 'List every zone with its outline; answers 304 to a current If-None-Match',
    response: Type.Array(Zone),
  },
  'GET /v1/zones/:id': {
    audience: 'public',
    summary: 'Read one zone by its code',
    params: Type.Object({ id: TypedZoneCode }),
    response: Zone,
  },
  'GET /v1/tariff-exceptions': {
    audience: 'public',
    summary:
      'List the holidays and special hours still to end; of two that share a day, the first applies',
    response: Type.Array(SpecialHours),
  },
  'GET /v1/tariffs': {
    audience: 'public',
    summary:
      'List the named tariffs’ versions, and the exceptions still to end; answers 304 to a current If-None-Match',
    response: Type.Object({
      versions: Type.Array(TariffVersion),
      exceptions: Type.Array(TariffException),
    }),
  },
});

export const zones = {
  endpoints,
  refusals: { zoneNotFound: refusal<{ zoneId: string }>(404, 'There is no such zone') },
  staffRefusals: {
    invalidPaidHours: refusal<{ from: string; to: string }>(
      422,
      'The hours overlap or run backwards',
    ),
    invalidException: refusal(
      422,
      'An exception needs both names, some hours, and a day to fall on',
    ),
    invalidTariff: refusal(422, 'A tariff needs a code, both names, and prices that do not fall'),
    tariffNotFound: refusal<{ tariffId: string }>(422, 'No such tariff is in force'),
    tariffDayPassed: refusal(422, 'What has already been charged cannot be changed'),
    zoneNotScheduled: refusal<{ zoneId: string }>(422, 'That is not a zone with a schedule'),
  },
};
