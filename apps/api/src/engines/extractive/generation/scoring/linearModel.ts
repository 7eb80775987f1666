/** What a model sees of one example. Each name has a flag, one value or several values. */
export type Features = Record<string, boolean | string | string[] | undefined>;

/** A logistic regression, as `npm run train` writes it. */
export interface ModelFile {
  bias: number;
  /** The log-odds that each value of each feature adds. A flag has the value "true". */
  weights: Record<string, Record<string, number>>;
}

export function listValues(feature: Features[string]): string[] {
  if (Array.isArray(feature)) return feature;
  return feature === undefined || feature === false ? [] : [String(feature)];
}

export function convertToProbability(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}

/** Returns a function from features to a probability. A value without a weight has no effect. */
export function createPredictor({ bias, weights }: ModelFile): (features: Features) => number {
  // The values are a student's words, so an object would find "constructor" in its prototype.
  const tables = Object.entries(weights).map(([name, weightsByValue]) => ({
    name,
    weightsByValue: new Map(Object.entries(weightsByValue)),
  }));
  return (features) => {
    let logOdds = bias;
    for (const { name, weightsByValue } of tables) {
      const feature = features[name];
      // Most features are one string, and need no list.
      if (typeof feature === 'string') logOdds += weightsByValue.get(feature) ?? 0;
      else for (const value of listValues(feature)) logOdds += weightsByValue.get(value) ?? 0;
    }
    return convertToProbability(logOdds);
  };
}
