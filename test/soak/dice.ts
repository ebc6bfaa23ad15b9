/** Seeded chance, so that a seed replays its run exactly. */
export class Dice {
  constructor(private state: number) {}

  /** From `min` to `max`, both included. */
  between(min: number, max: number): number {
    // A Weyl sequence, scrambled by two rounds of xor-shift and multiply.
    let bits = (this.state = (this.state + 0x9e3779b9) | 0);
    bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return min + Math.floor((((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32) * (max - min + 1));
  }

  percent(chance: number): boolean {
    return this.between(1, 100) <= chance;
  }

  pick<const T>(items: readonly T[]): T {
    return items[this.between(0, items.length - 1)];
  }

  /** At least one. */
  some<T>(items: readonly T[]): T[] {
    const sure = this.pick(items);
    return items.filter((item) => item === sure || this.percent(40));
  }

  /** Runs one of the choices, each as often as its weight. */
  weighted<T>(...choices: [weight: number, run: () => T][]): T {
    let roll = this.between(
      1,
      choices.reduce((sum, [weight]) => sum + weight, 0),
    );
    return choices.find(([weight]) => (roll -= weight) <= 0)![1]();
  }
}
