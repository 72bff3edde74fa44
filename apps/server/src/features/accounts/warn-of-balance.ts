import type { LinkedAccount } from '@city/contract';
import {
  BALANCE_LEVELS,
  balanceLevel,
  linkTo,
  suggestedRechargeFils,
  type AccountKind,
  type BalanceLevel,
} from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { dropWaitingNews, morningOf, notify } from '../notifications/index.ts';
import { balanceNews } from './news.ts';
import { isUnderWay } from './read-accounts.ts';

type Reading = Pick<LinkedAccount, 'kind' | 'number' | 'balanceFils'>;

/** Someone who has linked the account, and how it stood for them before. */
interface Holder {
  userId: string;
  balanceFils: number;
  knownLevel: BalanceLevel;
}

const RECHARGE_SCREENS = {
  fareCard: '/accounts/fare-card/recharge',
  toll: '/accounts/toll/recharge',
} as const;

const rechargeLink = (kind: AccountKind, balanceFils: number) =>
  linkTo(RECHARGE_SCREENS[kind], { amount: suggestedRechargeFils({ kind, balanceFils }) / 100 });

const findRecharge = (db: Database, { kind, number }: Reading, now: Date) =>
  db
    .selectFrom('loads')
    .select('id')
    .where((eb) => eb.and({ kind, number }))
    .where(isUnderWay(now))
    .executeTakeFirst();

/** Tells those for whom it has fallen a level. Gives the level that all now know, if there is one. */
export async function warnOfBalance(
  tx: Database,
  reading: Reading,
  holders: Holder[],
  now: Date,
): Promise<BalanceLevel | undefined> {
  const { kind, balanceFils } = reading;
  const level = balanceLevel(reading);
  const fallOf = ({ knownLevel }: Holder) =>
    BALANCE_LEVELS.indexOf(level) - BALANCE_LEVELS.indexOf(knownLevel);

  for (const holder of holders.filter((each) => fallOf(each) !== 0))
    await dropWaitingNews(tx, { ...holder, now, link: rechargeLink(kind, holder.balanceFils) });

  const unaware = holders.filter((holder) => fallOf(holder) > 0);
  if (unaware.length === 0) return level;
  // Urging a recharge while one is on its way would have people pay twice.
  if (level === 'low' && (await findRecharge(tx, reading, now))) return undefined;
  const news = {
    now,
    text: balanceNews(kind, balanceFils),
    link: rechargeLink(kind, balanceFils),
    notBefore: morningOf(now),
  };
  await notify(
    tx,
    unaware.map(({ userId }) => ({ ...news, userId })),
  );
  return level;
}
