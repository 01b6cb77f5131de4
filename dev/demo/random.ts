import { uniformFloat32 } from "pure-rand/distribution/uniformFloat32";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";
import type { RandomGenerator } from "pure-rand/types/RandomGenerator";

const UUID_TEMPLATE = "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx";

/** The item at `index`, wrapping around the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError("items must not be empty");
  return item;
}

/** A seeded source of random values: the same seed gives the same sequence. */
export class Random {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  nextFloat(min: number, max: number): number {
    return min + uniformFloat32(this.generator) * (max - min);
  }

  nextBoolean(probability: number): boolean {
    return this.nextFloat(0, 1) < probability;
  }

  nextId(): string {
    return UUID_TEMPLATE.replaceAll("x", () => this.nextInteger(0, 15).toString(16));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return getCyclicItem(items, this.nextInteger(0, items.length - 1));
  }

  /** Up to `count` distinct items, in their original order. */
  pickItems<Item>(items: readonly Item[], count: number): Item[] {
    const indexes = new Set<number>();
    while (indexes.size < Math.min(count, items.length)) indexes.add(this.nextInteger(0, items.length - 1));
    return [...indexes].sort((left, right) => left - right).map((index) => getCyclicItem(items, index));
  }
}
