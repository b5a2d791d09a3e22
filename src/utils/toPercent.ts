/** Converts a fraction to a whole percentage from 0 to 100. NaN, as from 0 / 0, gives 0. */
export function toPercent(fraction: number): number {
  if (Number.isNaN(fraction)) {
    return 0;
  }
  return Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
}
