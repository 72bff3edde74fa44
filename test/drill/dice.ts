import { hash } from 'node:crypto';
import { randomLcg } from 'd3-random';

/** Seeded choices. Each name has its own stream, so that one actor's pace never shifts another's. */
export function createDice(seed: number, name: string) {
  const random = randomLcg(hash('sha1', `${seed} ${name}`, 'buffer').readUInt32BE());
  const pick = <T>(options: T[]) => options[Math.floor(random() * options.length)];
  return {
    pick,
    chance: (probability: number) => random() < probability,
    weighted: <Key extends string>(weights: Record<Key, number>): Key =>
      pick(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key))),
  };
}

export type Dice = ReturnType<typeof createDice>;
