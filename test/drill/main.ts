import { parseArgs } from 'node:util';
import { OperatorError, runProgram } from '../../apps/server/src/platform/operator-error.ts';
import { countPurchases, findDifferences } from './audit.ts';
import { runDrill } from './run-drill.ts';

const EXAMPLES_SHOWN = 3;

await runProgram(async () => {
  const { values } = parseArgs({
    options: {
      purchases: { type: 'string', default: '10000' },
      seed: { type: 'string', default: '1' },
    },
  });
  const [purchases, seed] = [values.purchases, values.seed].map(Number);
  if (![purchases, seed].every((value) => Number.isInteger(value) && value > 0))
    throw new OperatorError('--purchases and --seed take whole numbers above zero.');

  console.log(`Making ${purchases} purchases, with faults from seed ${seed}.`);
  const { faults, books } = await runDrill(purchases, seed);
  const differences = Object.entries(findDifferences(books));
  for (const [name, records] of differences.filter(([, { length }]) => length > 0)) {
    console.log(name, records.slice(0, EXAMPLES_SHOWN));
    process.exitCode = 1;
  }

  const tables = [
    Object.entries(faults).sort(([a], [b]) => a.localeCompare(b)),
    Object.entries(countPurchases(books)),
    differences.map(([name, records]) => [name, records.length]),
  ];
  for (const rows of tables)
    console.log(rows.map(([name, count]) => `\n${String(count).padStart(6)}  ${name}`).join(''));
});
