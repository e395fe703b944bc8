/** A count per key. */
export class Counter<Key extends string = string> {
  readonly counts = new Map<Key, number>();

  add(key: Key, amount = 1): void {
    this.counts.set(key, this.getCount(key) + amount);
  }

  getCount(key: Key): number {
    return this.counts.get(key) ?? 0;
  }

  /** Returns each key once for every time that it is counted more often here than in `other`. */
  listSurplusKeys(other: Counter<Key>): Key[] {
    return [...this.counts].flatMap(([key, count]) =>
      Array<Key>(Math.max(0, count - other.getCount(key))).fill(key),
    );
  }

  formatCounts(): string {
    return [...this.counts]
      .sort()
      .map(([key, count]) => `${key} ${count}`)
      .join(", ");
  }
}
