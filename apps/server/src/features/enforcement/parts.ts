import type { Cover } from '@city/contract';
import type { Plate } from '@city/domain';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { isoText } from '../../platform/database/expressions.ts';

export interface CoverQuestion {
  plate: Expression<Plate>;
  /** Equals the id of each vehicle that bears the plate, whoever added or has since removed it. */
  anyVehicleId: Expression<string>;
  zoneId: Expression<string>;
  since: Expression<Date>;
  /** The moment in question. When a fine is judged, it lies in the past. */
  now: Expression<Date>;
}

/** A cover, with what a check or a fine needs to know besides. */
export interface CoverRecord extends Cover {
  /** Of the session, the permit or the like. Free hours have neither this nor `recordedAt`. */
  id: string | null;
  recordedAt: string | null;
  /** Null stands for the zone that was asked about. */
  zoneId: string | null;
  allowsAccessibleBay: boolean;
}

/**
 * How a feature says what it covers: a query for all that has begun by `now` and had not ended
 * before `since`. What was paid for is given for any zone. It becomes part of the check's one statement.
 */
export type CoverSource = (db: Database, question: CoverQuestion) => Expression<CoverRecord>;

/** What a source selects. */
export const coverColumns = (cover: {
  kind: Cover['kind'];
  id: Expression<string>;
  recordedAt: Expression<Date | null>;
  from?: Expression<Date>;
  until: Expression<Date>;
  zoneId?: Expression<string>;
  allowsAccessibleBay?: Expression<boolean>;
}) =>
  [
    sql.lit(cover.kind).as('kind'),
    sql<string>`${cover.id}::text`.as('id'),
    isoText(cover.recordedAt).as('recordedAt'),
    (cover.from ? isoText(cover.from) : sql.lit(null)).$castTo<string | null>().as('from'),
    isoText(cover.until).as('until'),
    sql<string | null>`${cover.zoneId ?? sql.lit(null)}`.as('zoneId'),
    sql<boolean>`${cover.allowsAccessibleBay ?? sql.lit(false)}`.as('allowsAccessibleBay'),
  ] as const;

export interface EnforcementParts {
  covers: CoverSource[];
  /** Each has a row while a payment that would cover the plate waits for the bank. */
  paymentsUnderWay: ((db: Database, question: CoverQuestion) => Expression<unknown>)[];
}
