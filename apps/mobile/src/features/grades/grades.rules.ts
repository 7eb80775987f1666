import type { Item } from '../../db/records';
import { sumBy } from '../../lib/collections';

const FULL_WEIGHT = 100;
/** Three items of 33.3% each are a whole course. */
const WEIGHT_TOLERANCE = 0.5;
const ROUNDING_ERROR = 1e-9;

type GradedItem = Pick<Item, 'status' | 'weightPct' | 'scoreEarned' | 'scorePossible'>;

/** Every value is in percent. */
export interface CourseGrade {
  /** The weighted mean of the scored items, or null if there is none. */
  currentGrade: number | null;
  scoredWeight: number;
  totalWeight: number;
  missingWeight: number;
}

export interface GradeOutlook {
  status: 'reachable' | 'secured' | 'outOfReach' | 'unknown';
  remainingWeight: number;
  neededAverage: number;
  worstGrade: number;
  bestGrade: number;
}

export function getScorePct({ status, scoreEarned, scorePossible }: GradedItem): number | null {
  if (status !== 'done' || scoreEarned === null) return null;
  return scorePossible === null ? scoreEarned : (100 * scoreEarned) / scorePossible;
}

/** Ignores weights. Returns null if no item has a score. */
export function calculateAverageScore(items: GradedItem[]): number | null {
  const scores = items.flatMap((item) => getScorePct(item) ?? []);
  return scores.length === 0 ? null : sumBy(scores, (score) => score) / scores.length;
}

export function calculateCourseGrade(items: GradedItem[]): CourseGrade {
  const getWeight = (item: GradedItem): number => item.weightPct ?? 0;
  const scoredItems = items.filter((item) => getScorePct(item) !== null);
  const scoredWeight = sumBy(scoredItems, getWeight);
  const weightedScore = sumBy(scoredItems, (item) => getWeight(item) * (getScorePct(item) ?? 0));
  const currentGrade = scoredWeight === 0 ? null : weightedScore / scoredWeight;

  const totalWeight = sumBy(items, getWeight);
  if (Math.abs(totalWeight - FULL_WEIGHT) > WEIGHT_TOLERANCE) {
    return {
      currentGrade,
      scoredWeight,
      totalWeight,
      missingWeight: Math.max(0, FULL_WEIGHT - totalWeight),
    };
  }
  return {
    currentGrade,
    scoredWeight: FULL_WEIGHT * (scoredWeight / totalWeight),
    totalWeight: FULL_WEIGHT,
    missingWeight: 0,
  };
}

/** Weight that no item has counts as work that is still to come. */
export function calculateOutlook(
  { currentGrade, scoredWeight, totalWeight }: CourseGrade,
  targetGrade: number,
): GradeOutlook {
  const remainingWeight = Math.max(0, FULL_WEIGHT - scoredWeight);
  const worstGrade = ((currentGrade ?? 0) * scoredWeight) / FULL_WEIGHT;
  const bestGrade = worstGrade + remainingWeight;
  const exactAverage =
    remainingWeight === 0 ? 0 : (100 * (targetGrade - worstGrade)) / remainingWeight;
  // Rounded up to one decimal, so that reaching the shown average reaches the target.
  const values = {
    remainingWeight,
    worstGrade,
    bestGrade,
    neededAverage: Math.ceil(10 * exactAverage - ROUNDING_ERROR) / 10,
  };

  if (totalWeight > FULL_WEIGHT) return { ...values, status: 'unknown' };
  if (worstGrade + ROUNDING_ERROR >= targetGrade) return { ...values, status: 'secured' };
  return {
    ...values,
    status: bestGrade + ROUNDING_ERROR >= targetGrade ? 'reachable' : 'outOfReach',
  };
}

/** "87.5%" or "90%". */
export function formatGrade(percentage: number): string {
  return `${Number(percentage.toFixed(1))}%`;
}
