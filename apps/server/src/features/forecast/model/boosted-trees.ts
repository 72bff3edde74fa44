import { bisectLeft, mean, median, range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { at, orElse } from './history.ts';

/** A leaf's value, or a split. An unknown input goes with the low ones. */
type Tree = number | { input: number; upTo: number; low: Tree; high: Tree };
export type Forest = Tree[];

interface Options {
  /** Whether the forest should predict the target's median or its mean. */
  aim: 'median' | 'mean';
  trees: number;
  depth: number;
  learningRate: number;
}

const BINS = 64;
const MIN_LEAF_ROWS = 30;
const ROW_SHARE = 0.5;
const INPUT_SHARE = 0.3;
const ROWS_FOR_EDGES = 10_000;

export function askForest(forest: Forest, inputs: Float32Array): number {
  let sum = 0;
  for (let node of forest) {
    while (typeof node !== 'number')
      node = at(inputs, node.input) > node.upTo ? node.high : node.low;
    sum += node;
  }
  return sum;
}

/** Cuts one input at its quantiles, so that a split is found by counting and not by sorting. */
function toColumn(rows: Float32Array[], input: number) {
  const stride = Math.ceil(rows.length / ROWS_FOR_EDGES);
  const values = Float32Array.from(rows, (row) => at(row, input));
  const sample = values.filter((value, row) => row % stride === 0 && !Number.isNaN(value)).sort();
  const edges = [
    ...new Set(
      range(BINS - 1).flatMap(
        (bin) => sample[Math.floor((bin * sample.length) / (BINS - 1))] ?? [],
      ),
    ),
  ];
  return {
    input,
    edges,
    bins: Uint8Array.from(values, (value) => bisectLeft(edges, orElse(value, -Infinity))),
  };
}
type Column = ReturnType<typeof toColumn>;

const sums = new Float64Array(BINS);
const counts = new Int32Array(BINS);

/** The cut of one input that best separates the rows' slopes. */
function bestCut({ bins, edges }: Column, rows: Int32Array, slopes: Float32Array) {
  sums.fill(0);
  counts.fill(0);
  let total = 0;
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index] ?? 0;
    const bin = bins[row] ?? 0;
    const slope = slopes[row] ?? 0;
    sums[bin] = (sums[bin] ?? 0) + slope;
    counts[bin] = (counts[bin] ?? 0) + 1;
    total += slope;
  }

  const best = { gain: 0, bin: 0 };
  for (let bin = 0, lowSum = 0, lowCount = 0; bin < edges.length; bin++) {
    lowSum += sums[bin] ?? 0;
    lowCount += counts[bin] ?? 0;
    const highCount = rows.length - lowCount;
    if (Math.min(lowCount, highCount) < MIN_LEAF_ROWS) continue;
    const gain =
      lowSum ** 2 / lowCount + (total - lowSum) ** 2 / highCount - total ** 2 / rows.length;
    if (gain > best.gain) [best.gain, best.bin] = [gain, bin];
  }
  return best;
}

function divide(rows: Int32Array, bins: Uint8Array, lastLowBin: number) {
  const sorted = new Int32Array(rows.length);
  let [low, high] = [0, rows.length];
  for (const row of rows) sorted[(bins[row] ?? 0) <= lastLowBin ? low++ : --high] = row;
  return [sorted.subarray(0, low), sorted.subarray(low)] as const;
}

/** Gradient boosting. It draws from a fixed seed, so the same rows give the same forest. */
export function growForest(
  inputs: Float32Array[],
  targets: number[],
  { aim, trees, depth, learningRate }: Options,
): Forest {
  const random = randomLcg(0.5);
  const columns = range(inputs[0]?.length ?? 0).map((input) => toColumn(inputs, input));
  const errors = Float32Array.from(targets);
  const allRows = Int32Array.from(targets.keys());
  const centreOf = aim === 'median' ? median : mean;

  function grow(rows: Int32Array, slopes: Float32Array, levelsLeft: number): Tree {
    const candidates =
      levelsLeft > 0 && rows.length >= 2 * MIN_LEAF_ROWS
        ? columns.filter(() => random() < INPUT_SHARE)
        : [];
    const [best] = candidates
      .map((column) => ({ column, ...bestCut(column, rows, slopes) }))
      .sort((a, b) => b.gain - a.gain);
    if (!best?.gain) return learningRate * (centreOf(rows, (row) => errors[row]) ?? 0);

    const { input, edges, bins } = best.column;
    const [low, high] = divide(rows, bins, best.bin);
    return {
      input,
      upTo: edges[best.bin] ?? 0,
      low: grow(low, slopes, levelsLeft - 1),
      high: grow(high, slopes, levelsLeft - 1),
    };
  }

  return range(trees).map(() => {
    const tree = grow(
      allRows.filter(() => random() < ROW_SHARE),
      aim === 'median' ? errors.map(Math.sign) : errors,
      depth,
    );
    const alone = [tree];
    inputs.forEach((row, index) => (errors[index] = at(errors, index) - askForest(alone, row)));
    return tree;
  });
}
