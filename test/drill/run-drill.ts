import { setTimeout as sleep } from 'node:timers/promises';
import {
  addMinutes,
  DAY_MS,
  hasPassed,
  MINUTE_MS,
  msBetween,
  nextDubaiBoundary,
} from '@city/domain';
import { runAdminCommand } from '../../apps/server/src/run-admin-command.ts';
import { readBooks } from './books.ts';
import { startCluster, type Cluster } from './cluster.ts';
import { createDice, type Dice } from './dice.ts';
import { runErrands } from './errands.ts';
import { lowerLeastReward } from './spend-points.ts';

const PEOPLE_AT_ONCE = 24;
const PURCHASES_BETWEEN_FAULTS = 200;
const FEWEST_FAULTS = 3;
const MOST_SETTLING_ROUNDS = 120;

const UNSETTLED = `
  select from transactions where next_check_at is not null or status = 'authorised'
  union all select from fines where due_at is not null and (status = 'cancelled' or not is_examined)
  union all select from outbox`;

/** Buys through a storm of faults, lets the system settle, and gives both sides' books. */
export async function runDrill(purchases: number, seed: number) {
  await using cluster = await startCluster(seed);
  await lowerLeastReward(cluster);
  const faults = createFaults(cluster, createDice(seed, 'faults'));
  const gap = Math.min(PURCHASES_BETWEEN_FAULTS, Math.ceil(purchases / (FEWEST_FAULTS + 1)));

  let made = 0;
  const wantsMore = () => made < purchases;
  const onPurchase = () => {
    if (++made % gap === 0 && wantsMore()) faults.dealNext();
  };
  const chips = [];
  let people = 0;
  async function keepBuying() {
    while (wantsMore()) {
      const ordinal = people++;
      const dice = createDice(seed, `person ${ordinal}`);
      chips.push(await runErrands(cluster, dice, ordinal, onPurchase));
    }
  }
  await Promise.all(
    Array.from({ length: Math.min(PEOPLE_AT_ONCE, Math.ceil(purchases / 10)) }, keepBuying),
  );

  await faults.recovered();
  await refundParts(cluster);
  cluster.endStorm();
  await settle(cluster);
  return { faults: cluster.faults, books: await readBooks(cluster, chips) };
}

function createFaults({ machines, select, tally }: Cluster, dice: Dice) {
  async function restart(role: string) {
    const machine = dice.pick(machines.filter((candidate) => candidate.role === role));
    await machine.kill();
    tally(`${role} processes killed`);
    await machine.start();
  }
  async function cutDatabase() {
    await select(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
    tally('cuts of every database connection');
  }

  const kinds = [cutDatabase, () => restart('api'), () => restart('worker')];
  let dealt = 0;
  let latest = Promise.resolve();
  return {
    dealNext: () => void (latest = latest.then(kinds[dealt++ % kinds.length])),
    recovered: () => latest,
  };
}

/** Staff return some of each fifth stay. Past midnight, that is sent into the storm. */
async function refundParts(cluster: Cluster) {
  const { clock, machines, select } = cluster;
  const stays = await select(`
    select receipt_ref from transactions join transaction_lines using (id)
    where kind = 'parking' and delivered_id is not null and receipt_ref ~ '[05]$'`);
  for (const { receipt_ref } of stays)
    await runAdminCommand(cluster.databaseUrl, clock, [
      'refund',
      receipt_ref,
      '--line',
      '1',
      '--amount',
      '0.50',
    ]);
  await clock.advance(
    msBetween(clock.now(), nextDubaiBoundary(clock.now(), DAY_MS)) / MINUTE_MS + 1,
  );
  for (const machine of machines) machine.tellTime();
  await sleep(2000);
}

/** Lets time pass until no hold, retry or refund is left. What never settles fails the audit. */
async function settle(cluster: Cluster) {
  const { clock, machines, select } = cluster;
  for (let round = 0; round < MOST_SETTLING_ROUNDS; round++) {
    const [{ read }] = await select('select read_revision::integer as read from fine_changes');
    const unread = cluster.standIns.registry.fines.listChanged(read);
    if (unread.length + (await select(UNSETTLED)).length === 0) return;
    await resendLostRefunds(cluster);
    await clock.advance(8);
    for (const machine of machines) machine.tellTime();
    await sleep(1000);
  }
}

/** As an administrator would, who finds no trace of one in the bank's portal. */
async function resendLostRefunds({ select, standIns, clock }: Cluster) {
  const inDoubt = await select(`
    select refunds.id, gateway_ref, sent_at from refunds join transactions on transactions.id = transaction_id
    where sent_at is not null and refunds.refunded_at is null`);
  for (const { id, gateway_ref, sent_at } of inDoubt) {
    const [{ notes }] = await select(`
      select count(credit_note_ref)::integer as notes from refunds
      where transaction_id = (select transaction_id from refunds where id = '${id}')`);
    const isLost = (standIns.acquirer.orders.get(gateway_ref).refunds ?? []).length === notes;
    if (isLost && hasPassed(addMinutes(sent_at, 5), clock.now()))
      await select(`update refunds set sent_at = null where id = '${id}'`);
  }
}
