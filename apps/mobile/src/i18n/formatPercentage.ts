/** Formats a fraction from 0 to 1, such as 0.648, as "65%". */
export function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}
