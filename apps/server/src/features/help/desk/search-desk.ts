import {
  dubaiDate,
  formats,
  isPlate,
  keysOf,
  localise,
  normalisePlate,
  plateKey,
  plateOfKey,
  readDeskSearch,
  SEARCH_KIND_NAMES,
  type DeskSearch,
  type Plate,
} from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import { idOfCode } from '../../../platform/database/owners.ts';
import { withOwnPlan } from '../../../platform/database/with-own-plan.ts';
import { audit } from '../../audit/index.ts';
import { findByCaseReference } from '../../cases/index.ts';
import { findPlateCheck } from '../../enforcement/index.ts';
import { findPayersByCard, findPayersByReference } from '../../payments/index.ts';
import { findByName, findByNationalId } from '../../profile/index.ts';
import { findPlates } from '../../vehicles/index.ts';
import type { HelpContext } from '../context.ts';
import { accountIdsOf, listPeople, MOST_FOUND } from './people.ts';

const MOST_NAME_WORDS = 6;

type Found = { userId?: string | null; plate?: Plate };

/** One from another country can have any shape, and so looks like a reference. */
const findForeignPlate = (db: Database, number: string) =>
  findPlates(db, { emirate: 'otherCountry', number });

async function findByCode({ db, deskSearches }: HelpContext, code: string): Promise<Found[]> {
  const id = idOfCode(code);
  const [check, ...owners] = await Promise.all([
    findPlateCheck(db, id ? { id } : { reference: code.replace(/^K/, 'K-') }),
    ...[findPayersByReference, findByCaseReference, findForeignPlate, ...deskSearches].map(
      (search) => search(db, code).execute(),
    ),
  ]);
  return [{ userId: id, plate: check?.plate }, ...owners.flat()];
}

/** A whole plate is offered even if nobody has added it, since it may have been checked or fined. */
async function findByPlate(
  db: Database,
  typed: NonNullable<DeskSearch['plate']>,
): Promise<Found[]> {
  const listed = await findPlates(db, typed)
    .limit(sql.lit(MOST_FOUND + 1))
    .execute();
  const whole = normalisePlate({
    ...typed,
    emirate: typed.emirate ?? 'dubai',
    code: typed.code ?? '',
  });
  return isPlate(whole) ? [{ plate: whole }, ...listed] : listed;
}

export async function searchDesk(context: HelpContext, staffId: string, text: string) {
  const { db, clock } = context;
  const search = readDeskSearch(text, dubaiDate(clock.now()));
  const { nationalId, card, plate, code, name } = search;
  const enough = sql.lit(MOST_FOUND + 1);
  const answers: Found[][] = await Promise.all(
    [
      nationalId ? findByNationalId(context, nationalId).execute() : [],
      card ? findPayersByCard(db, card).limit(enough).execute() : [],
      plate ? findByPlate(db, plate) : [],
      code ? findByCode(context, code) : [],
      name
        ? withOwnPlan(db, (tx) =>
            findByName(tx, name.slice(0, MOST_NAME_WORDS)).limit(enough).execute(),
          )
        : [],
    ].map(async (answer) => answer),
  );

  const userIds = [...new Set(answers.flat().flatMap(({ userId }) => userId ?? []))];
  const plateKeys = [
    ...new Set(answers.flat().flatMap((each) => (each.plate ? plateKey(each.plate) : []))),
  ];
  const people = await listPeople(db, sql`any(${userIds})`);

  const kinds = keysOf(SEARCH_KIND_NAMES).filter((kind) => search[kind]);
  await audit(db, {
    staffId,
    now: clock.now(),
    action: 'deskSearched',
    subject: accountIdsOf(people) || '–',
    details: localise((locale) =>
      formats[locale].list(kinds.map((kind) => SEARCH_KIND_NAMES[kind][locale])),
    ),
  });
  return {
    people,
    plates: plateKeys.slice(0, MOST_FOUND).map(plateOfKey),
    hasMore: Math.max(userIds.length, plateKeys.length) > MOST_FOUND,
  };
}
