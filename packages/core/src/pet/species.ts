export const SPECIES = [
  'cat',
  'dog',
  'rabbit',
  'dinosaur',
  'panda',
  'fox',
  'penguin',
  'hamster',
  'owl',
  'turtle',
  'dragon',
  'axolotl',
] as const;

export type Species = (typeof SPECIES)[number];
