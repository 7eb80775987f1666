import {
  convertToProbability,
  listValues,
  type Features,
  type ModelFile,
} from '../src/engines/extractive/generation/scoring/linearModel';

const STEP_COUNT = 200;
const LEARNING_RATE = 0.03;
const MOMENTUM_DECAY = 0.9;
const VARIANCE_DECAY = 0.99;
const EPSILON = 1e-8;

export interface Example {
  features: Features;
  /** From 0 to 1. */
  target: number;
  /** The number of examples that this one stands for. */
  sampleWeight: number;
  /** The book, course or author. */
  sourceName: string;
}

export interface FitOptions {
  /** The strength of the L2 penalty. */
  penalty: number;
  /** A value that fewer sources have could be their subject or their wording, and is ignored. */
  minSourceCount: number;
  /** A smaller weight is dropped, which keeps the file short. */
  minWeight: number;
}

/** The weight of one value of one feature. */
interface Parameter {
  name: string;
  value: string;
  sourceNames: Set<string>;
}

interface Row extends Pick<Example, 'target' | 'sampleWeight'> {
  /** Indexes into the list of parameters. */
  indexes: number[];
}

const BIAS_INDEX = 0;

function indexParameters(examples: Example[]): { parameters: Parameter[]; rows: Row[] } {
  const parameters: Parameter[] = [{ name: 'bias', value: '', sourceNames: new Set() }];
  const indexesByKey = new Map<string, number>();
  const rows = examples.map(({ features, target, sampleWeight, sourceName }) => {
    const indexes = Object.entries(features).flatMap(([name, feature]) =>
      listValues(feature).map((value) => {
        const key = `${name}=${value}`;
        const index =
          indexesByKey.get(key) ?? parameters.push({ name, value, sourceNames: new Set() }) - 1;
        indexesByKey.set(key, index);
        parameters[index]?.sourceNames.add(sourceName);
        return index;
      }),
    );
    return { indexes, target, sampleWeight };
  });
  return { parameters, rows };
}

function computeGradient(rows: Row[], weights: Float64Array, penalty: number): Float64Array {
  const gradient = weights.map((weight, index) => (index === BIAS_INDEX ? 0 : penalty * weight));
  for (const { indexes, target, sampleWeight } of rows) {
    let logOdds = 0;
    for (const index of indexes) logOdds += weights[index] ?? 0;
    const error = sampleWeight * (convertToProbability(logOdds) - target);
    for (const index of indexes) gradient[index] = (gradient[index] ?? 0) + error;
  }
  return gradient;
}

/** Runs Adam on the log loss. Only the bias and the parameters with `isActive` get a weight. */
function fitWeights(allRows: Row[], isActive: boolean[], penalty: number): Float64Array {
  const rows = allRows.map((row) => ({
    ...row,
    indexes: [BIAS_INDEX, ...row.indexes.filter((index) => isActive[index])],
  }));
  const weights = new Float64Array(isActive.length);
  const momenta = new Float64Array(isActive.length);
  const variances = new Float64Array(isActive.length);
  for (let step = 0; step < STEP_COUNT; step += 1) {
    computeGradient(rows, weights, penalty).forEach((derivative, index) => {
      const momentum = MOMENTUM_DECAY * (momenta[index] ?? 0) + (1 - MOMENTUM_DECAY) * derivative;
      const variance =
        VARIANCE_DECAY * (variances[index] ?? 0) + (1 - VARIANCE_DECAY) * derivative ** 2;
      momenta[index] = momentum;
      variances[index] = variance;
      weights[index] =
        (weights[index] ?? 0) - (LEARNING_RATE * momentum) / (Math.sqrt(variance) + EPSILON);
    });
  }
  return weights;
}

function roundWeight(weight = 0): number {
  return Number(weight.toFixed(2));
}

/** Fits a logistic regression, then fits it again on the values that matter. The result is deterministic. */
export function fitModel(
  examples: Example[],
  { penalty, minSourceCount, minWeight }: FitOptions,
): ModelFile {
  const { parameters, rows } = indexParameters(examples);
  const isShared = parameters.map(({ sourceNames }) => sourceNames.size >= minSourceCount);
  const firstWeights = fitWeights(rows, isShared, penalty);
  const isActive = isShared.map(
    (shared, index) => shared && Math.abs(firstWeights[index] ?? 0) >= minWeight,
  );
  const finalWeights = fitWeights(rows, isActive, penalty);

  const model: ModelFile = { bias: roundWeight(finalWeights[BIAS_INDEX]), weights: {} };
  for (const [index, { name, value }] of parameters.entries()) {
    if (isActive[index]) (model.weights[name] ??= {})[value] = roundWeight(finalWeights[index]);
  }
  return model;
}
