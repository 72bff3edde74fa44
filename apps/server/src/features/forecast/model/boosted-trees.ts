import { bisectLeft, greatest, mean, median, range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { at, orElse } from './history.ts';

/** A leaf's value, or a split. An unknown input goes with the low ones. */
type Tree = number | { input: number; upTo: number; low: Tree; high: Tree };
export type Forest = Tree[];

interface Options<Row> {
  inputsOf: (row: Row) => Float32Array;
  targetOf: (row: Row) => number;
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

/** Cuts each input at its quantiles, so that a split is found by counting and not by sorting. */
function toColumns<Row>(rows: Row[], inputsOf: (row: Row) => Float32Array) {
  const stride = Math.ceil(rows.length / ROWS_FOR_EDGES);
  const sample = rows.filter((_, index) => index % stride === 0).map(inputsOf);
  const columns = range(sample[0]?.length ?? 0).map((input) => {
    const values = Float32Array.from(sample, (inputs) => at(inputs, input))
      .filter((value) => !Number.isNaN(value))
      .sort();
    const quantiles = range(BINS - 1).flatMap(
      (bin) => values[Math.floor((bin * values.length) / (BINS - 1))] ?? [],
    );
    return { input, edges: [...new Set(quantiles)], bins: new Uint8Array(rows.length) };
  });
  rows.forEach((row, index) => {
    const inputs = inputsOf(row);
    for (const { input, edges, bins } of columns)
      bins[index] = bisectLeft(edges, orElse(at(inputs, input), -Infinity));
  });
  return columns;
}
type Column = ReturnType<typeof toColumns>[number];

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
export function growForest<Row>(
  rows: Row[],
  { inputsOf, targetOf, aim, trees, depth, learningRate }: Options<Row>,
): Forest {
  const random = randomLcg(0.5);
  const columns = toColumns(rows, inputsOf);
  const errors = Float32Array.from(rows, targetOf);
  const slopeOf = aim === 'median' ? Math.sign : Number;
  const centreOf = aim === 'median' ? median : mean;
  const slopes = errors.map(slopeOf);

  /** A tree learns from the `drawn` rows, and corrects the errors of `all` that reach each leaf. */
  function grow(drawn: Int32Array, all: Int32Array, levelsLeft: number): Tree {
    const candidates =
      levelsLeft > 0 && drawn.length >= 2 * MIN_LEAF_ROWS
        ? columns.filter(() => random() < INPUT_SHARE)
        : [];
    const best = greatest(
      candidates.map((column) => ({ column, ...bestCut(column, drawn, slopes) })),
      ({ gain }) => gain,
    );
    if (!best?.gain) {
      const value = learningRate * (centreOf(drawn, (row) => errors[row]) ?? 0);
      for (const row of all) slopes[row] = slopeOf((errors[row] = at(errors, row) - value));
      return value;
    }

    const { input, edges, bins } = best.column;
    const [[drawnLow, drawnHigh], [allLow, allHigh]] = [
      divide(drawn, bins, best.bin),
      divide(all, bins, best.bin),
    ];
    return {
      input,
      upTo: edges[best.bin] ?? 0,
      low: grow(drawnLow, allLow, levelsLeft - 1),
      high: grow(drawnHigh, allHigh, levelsLeft - 1),
    };
  }

  const indexes = range(rows.length);
  const everyRow = Int32Array.from(indexes);
  return range(trees).map(() =>
    grow(new Int32Array(indexes.filter(() => random() < ROW_SHARE)), everyRow, depth),
  );
}
