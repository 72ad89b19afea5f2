import { FALLBACK_PICTURE_ID } from './constants.js';
import { getDishPictureId } from './dishes.js';
import { memoize } from './memoize.js';
import { getCatalogDocuments } from './search/catalogDocuments.js';
import { isLatinText, listDocumentTerms, normalizeTerm } from './search/documents.js';

const MIN_NAME_COVERAGE_FRACTION = 0.6;
const MIN_HEAD_NOUN_LENGTH = 2;
const QUALIFIER_PATTERN = /(\S)(\s*[,、，(（]|\s(with|from|at|for|in|on)\s).*/i;

/** Returns whether `term` names the same kind of dish as `name`; both are normalized. */
function isSameDishKind(name, term, language) {
  const boundary = isLatinText(term) ? ' ' : '';
  const paddedName = boundary + name + boundary;
  const paddedTerm = boundary + term + boundary;
  if (!paddedName.includes(paddedTerm)) return false;
  // The head noun of a dish name comes first in Vietnamese and last in the other languages.
  const isHeadNoun =
    language === 'vi' ? paddedName.startsWith(paddedTerm) : paddedName.endsWith(paddedTerm);
  return (
    (isHeadNoun && term.length >= MIN_HEAD_NOUN_LENGTH) ||
    term.length / name.length >= MIN_NAME_COVERAGE_FRACTION
  );
}

const getCatalogTerms = memoize(() =>
  getCatalogDocuments().flatMap((document) =>
    listDocumentTerms(document).map(({ folded }) => ({ text: folded.trim(), document })),
  ),
);

function findNearestDishId(name) {
  const normalizedName = normalizeTerm(name);
  const [longestTerm] = getCatalogTerms()
    .filter(
      ({ text, document }) =>
        normalizedName.includes(text) && isSameDishKind(normalizedName, text, document.language),
    )
    .sort((first, second) => second.text.length - first.text.length);
  return longestTerm?.document.key;
}

const findPictureIdByName = memoize((name) =>
  getDishPictureId(findNearestDishId(name.replace(QUALIFIER_PATTERN, '$1'))),
);

/**
 * Returns the picture of the catalog dish `dishId`, else that of the standard dish of the same kind
 * as `name` ("Mum's curry"), else `FALLBACK_PICTURE_ID`.
 */
export const findPictureId = ({ dishId, name }) =>
  getDishPictureId(dishId) ?? (name ? findPictureIdByName(name) : undefined) ?? FALLBACK_PICTURE_ID;
