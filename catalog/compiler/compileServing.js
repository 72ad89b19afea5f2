import { LANGUAGES } from '@tsugimeshi/core';

const SPACED_LANGUAGES = ['en', 'vi'];

/**
 * Resolves `serving` ("6 pieces") against the parsed `units`, by id or English plural.
 * @returns {{labels: string[], pieceCount?: number} | undefined} Undefined for an unknown unit.
 */
export function compileServing(serving, units) {
  const [, countText, unitName] = serving.match(/^(\S+) (.+)$/);
  const unit =
    units.find(({ id }) => id === unitName) ?? units.find(({ plural }) => plural === unitName);
  if (!unit) return undefined;
  const [numerator, denominator = 1] = countText.split('/').map(Number);
  const count = numerator / denominator;
  const labels = LANGUAGES.map((language, index) => {
    const label = language === 'en' && count > 1 ? unit.plural : unit.labels[index];
    return [countText, label].join(SPACED_LANGUAGES.includes(language) ? ' ' : '');
  });
  return { labels, pieceCount: unit.isCountable ? count : undefined };
}
