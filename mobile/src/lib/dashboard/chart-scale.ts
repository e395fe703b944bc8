/** Returns a round, even axis maximum of at least `largestValue`, so that its half is whole too. */
export function computeAxisMaximum(largestValue: number): number {
  if (largestValue <= 10) return Math.max(2, Math.ceil(largestValue / 2) * 2);
  const step = 2 * 10 ** Math.floor(Math.log10(largestValue / 4));
  return Math.ceil(largestValue / step) * step;
}

/** Returns the first, middle and last of `pointCount` indexes. A middle one must be near the centre. */
export function selectLabelIndexes(pointCount: number): number[] {
  const lastIndex = pointCount - 1;
  const hasMiddle = lastIndex % 2 === 0 || pointCount > 10;
  return hasMiddle ? [0, Math.round(lastIndex / 2), lastIndex] : [0, lastIndex];
}
