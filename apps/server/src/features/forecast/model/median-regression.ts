import { Matrix, solve } from 'ml-matrix';
import { at, clampPercent } from './history.ts';
import type { Situation } from './situations.ts';

export interface Example extends Situation {
  percent: number;
}

/** One fit for the city, then corrections for each hour of the day and each zone, held ever closer to nothing. */
const LAYERS = [
  { ridge: 30, groupOf: () => 'city' },
  { ridge: 1000, groupOf: ({ hourOfDay }: Situation) => `hour ${hourOfDay}` },
  { ridge: 2000, groupOf: ({ zoneId }: Situation) => `zone ${zoneId}` },
];
const ROUNDS = 7;
/** Errors under this many points weigh alike, which keeps the weights finite. */
const SMALL_ERROR = 0.3;
/** The constant input, of about a hint's size so that the ridge treats it alike. */
const INTERCEPT = 5;

/** Weights by group: the intercept's, then each hint's. */
export type Regression = Record<string, number[]>;

function weigh(weights: number[] | undefined, { hints }: Situation): number {
  return (
    weights?.reduce(
      (sum, weight, index) => sum + weight * (index === 0 ? INTERCEPT : at(hints, index - 1)),
      0,
    ) ?? 0
  );
}

/** Least absolute deviations, by reweighted least squares. */
function fitGroup(rows: { example: Example; error: number }[], ridge: number): number[] {
  // With the target as a last column, one Gram matrix holds both sides of the normal equations.
  const table = new Matrix(rows.map(({ example, error }) => [INTERCEPT, ...example.hints, error]));
  const size = table.columns - 1;
  let weights: number[] = [];
  for (let round = 0; round < ROUNDS; round++) {
    const scales = rows.map(
      ({ example, error }) =>
        Math.max(Math.abs(error - weigh(weights, example)), SMALL_ERROR) ** -0.5,
    );
    const gram = table.mulColumnVector(scales).gram();
    table.divColumnVector(scales);
    const normal = gram.subMatrix(0, size - 1, 0, size - 1).add(Matrix.eye(size, size, ridge));
    weights = solve(normal, gram.subMatrix(0, size - 1, size, size)).getColumn(0);
  }
  return weights;
}

export function fitRegression(examples: Example[]): Regression {
  const regression: Regression = {};
  const rows = examples.map((example) => ({
    example,
    error: example.percent - example.usualPercent,
  }));
  for (const { ridge, groupOf } of LAYERS) {
    for (const [group, members] of Map.groupBy(rows, ({ example }) => groupOf(example))) {
      const weights = (regression[group] = fitGroup(members, ridge));
      for (const row of members) row.error -= weigh(weights, row.example);
    }
  }
  return regression;
}

/** The estimate from what all zones share, and with the zone's own correction. */
export function regress(regression: Regression, situation: Situation) {
  const [city = 0, hour = 0, zone = 0] = LAYERS.map(({ groupOf }) =>
    weigh(regression[groupOf(situation)], situation),
  );
  const shared = situation.usualPercent + city;
  return { shared: clampPercent(shared), tailored: clampPercent(shared + hour + zone) };
}
