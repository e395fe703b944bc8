import { createHash } from "node:crypto";

/** A repeatable random sequence. Each device and network has its own, named by `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer from `min` to `max`, both included. */
  drawInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[this.drawInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new RangeError("items must not be empty");
    }
    return item;
  }

  private drawFraction(): number {
    this.drawCount += 1;
    const digest = createHash("sha256").update(`${this.seed}:${this.drawCount}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }
}
