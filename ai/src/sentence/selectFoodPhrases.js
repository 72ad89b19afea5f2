import { areJoined, CLAUSE_BOUNDARY_TYPES, isDrink, isStaple } from './tokens.js';

const BOUNDARY_TYPES = [...CLAUSE_BOUNDARY_TYPES, 'alternative'];
const AMOUNT_TYPES = ['amount', 'small', 'large', 'smallNext', 'largeNext'];
/** Fillers that can stand between a verb and its food. */
const DETERMINERS =
  `the some a an my our just hot cold warm fresh frozen plain quick nice tasty delicious
  homemade leftover regular medium usual of 了 的 些 一些 热 熱 冰 mỗi món`.split(/\s+/);
const COMITATIVES = ['with', 'on', '跟', '和', 'với', 'cùng'];
const LIST_COORDINATORS = ['and', '和', '配', '加', '、', 'và'];
const LOCATIVE_PARTICLES = ['で', 'に', 'から', '에'];
/** Dishes that the diner assembles, and the words after which their contents are listed. */
const ASSEMBLED_DISH_ID_PATTERN =
  /hot-pot|^(malatang|luwei|oden|yakiniku|nigiri-sushi|shabu-shabu|lau-thap-cam)$/;
const CONTENTS_MARKER_PATTERN = /^(で|は|吃|涮了|[点點]了?|有|có|gồm|[(:])$/;
const MIN_CONTENT_COUNT = 2;

const getText = (element) => element?.atoms.map(({ text }) => text).join('');
const isBoundary = (element) => !element || BOUNDARY_TYPES.includes(element.type);
const isAmount = (element) => AMOUNT_TYPES.includes(element?.type);
const findPrevious = (elements, index) =>
  elements.slice(0, index).findLast((element) => !DETERMINERS.includes(getText(element)));
const hasKnownFood = (element) => Boolean(element?.tokens?.some(({ terms }) => terms));

/** Returns whether the dish at `index` only introduces its contents: 回転寿司でまぐろとサーモン. */
function introducesContents(elements, index) {
  const [phrase, next, ...laterElements] = elements.slice(index);
  const contents = laterElements.filter(
    (element) =>
      hasKnownFood(element) && !element.tokens.some((token) => isDrink(token) || isStaple(token)),
  );
  return (
    ASSEMBLED_DISH_ID_PATTERN.test(phrase.tokens.at(-1).terms?.[0].id) &&
    CONTENTS_MARKER_PATTERN.test(getText(next)) &&
    contents.length >= MIN_CONTENT_COUNT
  );
}

/** Returns whether a phrase without any known food stands where a sentence puts what was eaten. */
function isInFoodPosition(elements, index, grammar) {
  const next = elements[index + 1];
  const previous = findPrevious(elements, index);
  if (['placeNext', 'subordinator'].includes(previous?.type) || next?.type === 'placePrevious') {
    return false;
  }
  // Before any food, "with" introduces a companion and "on" a place.
  const followsFood = elements.slice(0, index).some(hasKnownFood);
  if (COMITATIVES.includes(getText(previous)) && !followsFood) return false;
  if (grammar.isVerbFinal) {
    if (LOCATIVE_PARTICLES.includes(getText(next)) || /^(し|했|함)/.test(getText(next))) {
      return false;
    }
    return isBoundary(next) || isAmount(next) || next.type === 'verb';
  }
  if (isAmount(previous)) return true;
  if (next?.type === 'verb' || next?.type === 'meal') return false;
  if (isBoundary(previous)) {
    return (
      isBoundary(next) || isAmount(next) || next.type === 'placeNext' || getText(next) === 'for'
    );
  }
  const startsList = LIST_COORDINATORS.includes(getText(next)) && hasKnownFood(elements[index + 2]);
  const isCounted = Boolean(next?.unit) && isBoundary(elements[index + 2]);
  return startsList || isCounted || ['verb', 'meal', 'negateNext'].includes(previous.type);
}

/** One unknown character is a food only if it is alone with its amount: 小薯, 生2杯. */
function isMeasuredCharacter(elements, index) {
  const previous = findPrevious(elements, index);
  const [phrase, next, secondNext] = elements.slice(index);
  if (phrase.atoms[0].script !== 'han') return false;
  return isBoundary(next)
    ? isAmount(previous) && !hasKnownFood(elements[elements.indexOf(previous) - 1])
    : Boolean(next.unit) && isBoundary(previous) && isBoundary(secondNext);
}

function classifyPhrase(elements, index, grammar) {
  const [previous, phrase, next] = [-1, 0, 1].map((offset) => elements[index + offset]);
  const hasType = (type) => phrase.tokens.some((token) => token.type === type);
  const isKnown = hasType('food') || hasType('head');
  const isVenue =
    previous?.type === 'venueNext' ||
    (next?.type === 'venue' && (areJoined(phrase, next) || next.atoms[0].script === 'latin')) ||
    (next?.type === 'placePrevious' && areJoined(phrase, next));
  // An occasion such as 飲み会 or "buffet" stands for its food only if none is named.
  const isOccasion =
    phrase.tokens.at(-1).terms?.[0].kind === 'rough' &&
    (previous?.type === 'placeNext' ||
      /party|buffet|breakfast/.test(phrase.tokens.at(-1).terms[0].id));
  if (isVenue || isOccasion || introducesContents(elements, index)) {
    return isKnown ? 'venuePhrase' : 'filler';
  }
  if (isKnown) return 'phrase';
  const isName =
    (hasType('unknown') || previous?.type === 'verb' || next?.type === 'amount') &&
    (getText(phrase).length > 1 || isMeasuredCharacter(elements, index));
  return isName && isInFoodPosition(elements, index, grammar) ? 'phrase' : 'filler';
}

/** Returns `elements` with the phrases that name no food (places, people, remarks) as fillers. */
export function selectFoodPhrases(elements, grammar) {
  const types = elements.map(({ type }, index) =>
    type === 'phrase' ? classifyPhrase(elements, index, grammar) : type,
  );
  const venueType = types.includes('phrase') ? 'filler' : 'phrase';
  return elements.map((element, index) => ({
    ...element,
    type: types[index] === 'venuePhrase' ? venueType : types[index],
    isUnknown:
      element.isUnknown ||
      (types[index] === 'filler' && element.tokens?.some(({ type }) => type === 'unknown')),
  }));
}
