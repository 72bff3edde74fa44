import { AMBER_PERCENT, occupancyLevel } from '@city/domain';
import { askForest, growForest, type Forest } from './boosted-trees.ts';
import { at, clampPercent } from './history.ts';
import { fitRegression, regress, type Example, type Regression } from './median-regression.ts';
import type { Situation } from './situations.ts';

/** What was learnt for one horizon. It is plain data, so that it can be stored. */
export interface Forecaster {
  regression: Regression;
  /** Corrects the shared regression where things are not linear. */
  corrections: Forest;
  /** Gives the chance that the colour is wrong. */
  doubts: Forest;
}

const TREES_WEIGHT = 0.75;
const MAX_TREES = 300;
const EXAMPLES_PER_TREE = 30;

/** The trees also see an estimate, how far it is from the last reading, and from another colour. */
function inputsFor({ hints, context }: Situation, estimate: number): Float32Array {
  const margin = Math.min(
    Math.abs(estimate - AMBER_PERCENT.from),
    Math.abs(estimate - AMBER_PERCENT.to),
  );
  return Float32Array.of(estimate, estimate - at(context, 0), margin, ...context, ...hints);
}

export function fitForecaster(examples: Example[]): Forecaster {
  const regression = fitRegression(examples);
  const fitted = examples.map((example) => ({ example, ...regress(regression, example) }));
  const corrections = growForest(fitted, {
    inputsOf: ({ example, shared }) => inputsFor(example, shared),
    targetOf: ({ example, shared }) => example.percent - shared,
    aim: 'median',
    trees: Math.min(MAX_TREES, examples.length / EXAMPLES_PER_TREE),
    depth: 8,
    learningRate: 0.06,
  });
  // Learnt from the regression's mistakes: the trees have seen these rows, and make too few on them.
  const doubts = growForest(fitted, {
    inputsOf: ({ example, tailored }) => inputsFor(example, tailored),
    targetOf: ({ example, tailored }) =>
      Number(occupancyLevel(tailored) !== occupancyLevel(example.percent)),
    aim: 'mean',
    trees: 40,
    depth: 5,
    learningRate: 0.12,
  });
  return { regression, corrections, doubts };
}

export function forecast({ regression, corrections, doubts }: Forecaster, situation: Situation) {
  const { shared, tailored } = regress(regression, situation);
  const corrected = clampPercent(shared + askForest(corrections, inputsFor(situation, shared)));
  const percent = TREES_WEIGHT * corrected + (1 - TREES_WEIGHT) * tailored;
  const doubt = askForest(doubts, inputsFor(situation, percent));
  return { percent, confidence: Math.min(0.99, Math.max(0.01, 1 - doubt)) };
}
