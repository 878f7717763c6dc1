import { createHash } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

export class SeededRandom {
  private counter = 0;

  constructor(private readonly seed: string) {}

  /** From 0 up to, but excluding, 1. */
  drawFraction(): number {
    return this.drawBytes().readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  drawInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.drawFraction() * (maximum - minimum + 1));
  }

  drawBoolean(probability = 0.5): boolean {
    return this.drawFraction() < probability;
  }

  drawItem<const Item>(items: readonly [Item, ...Item[]]): Item;
  drawItem<Item>(items: readonly Item[]): Item | undefined;
  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(0, items.length - 1)];
  }

  drawWeightedItem<Item>(
    items: readonly Item[],
    getWeight: (item: Item) => number,
  ): Item | undefined {
    let remainder = this.drawFraction() * sumBy(items, getWeight);
    return items.find(item => (remainder -= getWeight(item)) < 0);
  }

  drawUuid(): string {
    return createUuid({ random: this.drawBytes() });
  }

  /** Distinct in practice, so a stored value identifies the edit that wrote it. */
  drawText(): string {
    return this.drawBytes().toString('hex', 0, 4);
  }

  private drawBytes(): Buffer {
    return createHash('md5').update(`${this.seed}/${this.counter++}`).digest();
  }
}
