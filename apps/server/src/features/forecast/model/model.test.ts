import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { expect, test } from 'vitest';
import { askForest, growForest } from './boosted-trees.ts';
import { meanError, predictor, trainModel } from './model.ts';

const HOURS = 16 * 24;
const TRAINED_UNTIL = 14 * 24;
const random = randomLcg(0.1);

/** A daily wave, on a level that wanders by up to 4 points an hour. */
function wanderingZone(id: string) {
  let level = 0;
  const percent = Float32Array.from(
    range(HOURS),
    (hour) =>
      55 + 25 * Math.sin((hour * Math.PI) / 12) + (level = 0.95 * level + 8 * (random() - 0.5)),
  );
  return { id, percent, paidAhead: [percent.map(() => 10 * random())] };
}

const history = {
  hourOfWeek: Uint8Array.from(range(HOURS), (hour) => hour % 168),
  zones: ['A', 'B', 'C', 'D'].map(wanderingZone),
};
const model = trainModel(history, TRAINED_UNTIL, [1, 3, 24]);

function scrambledAfter(lastKept: number) {
  const scramble = (series: Float32Array) =>
    series.map((value, hour) => (hour > lastKept ? 100 * random() : value));
  return {
    ...history,
    zones: history.zones.map(({ id, percent, paidAhead }) => ({
      id,
      percent: scramble(percent),
      paidAhead: paidAhead.map(scramble),
    })),
  };
}

test('changing later values leaves the model, and earlier predictions, as they were', () => {
  expect(trainModel(scrambledAfter(TRAINED_UNTIL - 1), TRAINED_UNTIL, [1, 3, 24])).toEqual(model);
  for (const horizon of [1, 2, 3, 12, 24]) {
    const hour = TRAINED_UNTIL + 30;
    const changed = scrambledAfter(hour - horizon);
    expect(predictor(model, changed)(changed.zones[0])(hour, horizon)).toEqual(
      predictor(model, history)(history.zones[0])(hour, horizon),
    );
  }
});

test('an hour ahead, it comes close to the 2 points of error that cannot be avoided', () => {
  expect(meanError(model, history, TRAINED_UNTIL, [1])).toBeLessThan(2.5);
});

test('a model predicts the same after being stored as JSON', () => {
  expect(meanError(JSON.parse(JSON.stringify(model)), history, TRAINED_UNTIL)).toBe(
    meanError(model, history, TRAINED_UNTIL),
  );
});

test('trees aimed at the median find a step, and ignore outliers', () => {
  const inputs = range(600).map(() => Float32Array.from(range(4), random));
  const targets = inputs.map(([first], row) => (row % 10 === 0 ? 1000 : 10 * Number(first > 0.5)));
  const forest = growForest(range(600), {
    inputsOf: (row) => inputs[row],
    targetOf: (row) => targets[row],
    aim: 'median',
    trees: 150,
    depth: 2,
    learningRate: 0.2,
  });
  expect(askForest(forest, Float32Array.of(0.2, 0.5, 0.5, NaN))).toBeCloseTo(0, 0);
  expect(askForest(forest, Float32Array.of(0.8, 0.5, 0.5, NaN))).toBeCloseTo(10, 0);
});
