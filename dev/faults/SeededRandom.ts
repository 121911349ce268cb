import { createHash } from 'node:crypto';

/** A repeatable sequence of pseudo-random values. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer in [0, upperBound). */
  drawInteger(upperBound: number): number {
    this.drawCount += 1;
    const digest = createHash('sha256')
      .update(`${this.seed}:${this.drawCount}`)
      .digest();
    return digest.readUInt32BE() % upperBound;
  }

  drawBoolean(truePercent: number): boolean {
    return this.drawInteger(100) < truePercent;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(items.length)] as Item;
  }

  drawWeightedItem<Item>(weights: readonly (readonly [Item, number])[]): Item {
    return this.drawItem(
      weights.flatMap(([item, weight]) => Array<Item>(weight).fill(item))
    );
  }
}
