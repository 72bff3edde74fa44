import { setTimeout as sleep } from 'node:timers/promises';
import { readBooks } from './books.ts';
import { startCluster, type Cluster } from './cluster.ts';
import { createDice, type Dice } from './dice.ts';
import { runErrands } from './errands.ts';

const PEOPLE_AT_ONCE = 24;
const PURCHASES_BETWEEN_FAULTS = 200;
const FEWEST_FAULTS = 3;
const MOST_SETTLING_ROUNDS = 120;

const UNSETTLED = `
  select from transactions where next_check_at is not null
  union all select from outbox`;

/** Buys through a storm of faults, lets the system settle, and gives both sides' books. */
export async function runDrill(purchases: number, seed: number) {
  await using cluster = await startCluster(seed);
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

/** Lets time pass until no hold, retry or refund is left. What never settles fails the audit. */
async function settle({ clock, machines, select }: Cluster) {
  for (let round = 0; round < MOST_SETTLING_ROUNDS; round++) {
    if ((await select(UNSETTLED)).length === 0) return;
    await clock.advance(8);
    for (const machine of machines) machine.tellTime();
    await sleep(1000);
  }
}
