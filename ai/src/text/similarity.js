import { distance } from 'fastest-levenshtein';

const sortCharacters = (text) => [...text].sort().join('');

/** Returns the edit distance of two strings, counting two swapped characters as one edit. */
export function countEdits(first, second) {
  const editCount = distance(first, second);
  return editCount === 2 && sortCharacters(first) === sortCharacters(second) ? 1 : editCount;
}

/** Returns the features that names are compared by: words, Han characters and character pairs. */
export function listFeatures({ key, atoms }) {
  const words = atoms.filter(({ script }) => ['latin', 'han', 'hangul'].includes(script));
  const size = atoms[0]?.script === 'latin' ? 3 : 2;
  const ngrams = Array.from({ length: Math.max(0, key.length - size + 1) }, (_, index) =>
    key.slice(index, index + size),
  );
  return [...new Set([...words.map((word) => ` ${word.key}`), ...ngrams])];
}
