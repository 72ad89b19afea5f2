import { roundTo } from '@tsugimeshi/core';

const GRAMS_PER_KG = 1000;
/** A need of up to this share of a piece beyond the whole ones does not add a piece. */
const PIECE_TOLERANCE = 0.1;
const ROUNDING_STEPS = [
  { maxGrams: 100, stepGrams: 10 },
  { maxGrams: GRAMS_PER_KG, stepGrams: 50 },
  { maxGrams: Infinity, stepGrams: 100 },
];

/** The model-labelled edible grams of one medium piece, by ingredient id. */
export const GRAMS_PER_PIECE = {
  apple: 230,
  avocado: 140,
  bagel: 95,
  banana: 100,
  'burger-bun': 60,
  carrot: 130,
  croissant: 50,
  egg: 50,
  'english-muffin': 60,
  grapefruit: 210,
  kiwi: 85,
  lemon: 60,
  lime: 40,
  mandarin: 80,
  mango: 200,
  onion: 180,
  orange: 140,
  peach: 180,
  pear: 200,
  persimmon: 160,
  potato: 135,
  'sweet-potato': 200,
  tomato: 150,
};

/**
 * Rounds `grams` of `ingredientId` up to what a shopper buys.
 * @returns {{amount: number, unit: 'pieces' | 'grams' | 'kilograms'}}
 */
export function getPurchaseAmount(ingredientId, grams) {
  const pieceGrams = GRAMS_PER_PIECE[ingredientId];
  if (pieceGrams) {
    return { amount: Math.max(1, Math.ceil(grams / pieceGrams - PIECE_TOLERANCE)), unit: 'pieces' };
  }
  const { stepGrams } = ROUNDING_STEPS.find(({ maxGrams }) => grams <= maxGrams);
  const roundedGrams = Math.ceil(grams / stepGrams) * stepGrams;
  return roundedGrams < GRAMS_PER_KG
    ? { amount: roundedGrams, unit: 'grams' }
    : { amount: roundTo(roundedGrams / GRAMS_PER_KG, 1), unit: 'kilograms' };
}
