// Gives each amount, size and negation to the food that it describes. A clause is the run of
// elements between two conjunctions or punctuation marks.
const MEASURE_UNITS = ['g', 'ml'];
const SIZES = { small: 'small', large: 'large', smallNext: 'small', largeNext: 'large' };
const LEFTOVER_PATTERN = /^(left|残|남|剩|chua|bo)/;

const isPhrase = (element) => element?.type === 'phrase';
const isMeasure = ({ unit }) => MEASURE_UNITS.includes(unit);

function splitClauses(elements) {
  const clauses = [[]];
  for (const element of elements) {
    if (['separator', 'conjunction'].includes(element.type)) clauses.push([]);
    else clauses.at(-1).push(element);
  }
  return clauses.filter((clause) => clause.length > 0);
}

/** Combines a further `amount` with the one that `phrase` has: "2 cans" and "330 ml". */
function addAmount(phrase, { count, unit, unitGrams, size }) {
  const current = phrase.amount;
  const added = { count: count ?? 1, unit, unitGrams };
  phrase.size = size ?? phrase.size;
  if (!current) phrase.amount = added;
  else if (isMeasure(current)) current.count *= isMeasure(added) ? 1 : added.count;
  else if (unit === 'ml') phrase.amount = { ...added, count: added.count * current.count };
  else if (count === undefined) phrase.amount = { ...added, count: current.count };
  else if (!unit && (count < 1 || current.count === 1)) current.count *= count;
  else phrase.amount = added;
}

/** Returns whether the amounts of `clause` stand after their foods. */
function hasTrailingAmounts(clause, grammar) {
  const types = clause
    .map(({ type }) => type)
    .filter((type) => ['phrase', 'amount', 'article'].includes(type));
  if (types[0] !== 'phrase') return false;
  return types.at(-1) === 'amount' || Boolean(grammar.isVerbFinal);
}

function attachClause(clause, earlierPhrases, grammar) {
  const isTrailing = hasTrailingAmounts(clause, grammar);
  const fraction = clause.find(({ type, count }) => type === 'amount' && count < 1);

  clause.forEach((element, index) => {
    const { type } = element;
    const [previous, next] = [clause[index - 1], clause[index + 1]];
    const phraseBefore = clause.slice(0, index).findLast(isPhrase);
    const phrasesAfter = clause.slice(index + 1).filter(isPhrase);
    const findTarget = (isBackward) =>
      isBackward ? (phraseBefore ?? phrasesAfter[0]) : (phrasesAfter[0] ?? phraseBefore);
    // "A big breakfast" and "skipped lunch" describe no food.
    if (next?.type === 'meal' && !grammar.isVerbFinal && !phraseBefore) return;

    if (
      type === 'article' &&
      (isPhrase(next) || SIZES[next?.type]) &&
      clause[index + 2]?.type !== 'meal'
    ) {
      // In "a blueberry pancake" the article counts a piece, and in "a large fries" it does not.
      const [target] = phrasesAfter;
      if (target && !target.atoms.at(-1).text.endsWith('s')) addAmount(target, { count: 1 });
    } else if (type === 'amount') {
      const isHalfPrefix =
        element.atoms.length === 1 && element.atoms[0].text === '半' && isPhrase(next);
      const target = findTarget(isTrailing && !isHalfPrefix) ?? earlierPhrases.at(-1);
      const isRemark = !findTarget() && !element.unit && element.count >= 1 && clause.length > 3;
      if (!target || isRemark) return;
      const isShared =
        next?.type === 'each' ||
        previous?.type === 'eachNext' ||
        clause[index + 2]?.type === 'each';
      const otherTargets = isShared
        ? [...earlierPhrases, ...clause.filter(isPhrase)].filter((phrase) => !phrase.amount)
        : [];
      for (const phrase of new Set([target, ...otherTargets])) addAmount(phrase, element);
    } else if (SIZES[type]) {
      const followsUnit = previous?.type === 'amount';
      const isPostposed = grammar.isVerbFinal || grammar.isHeadInitial || !isPhrase(next);
      const isBackward =
        !type.endsWith('Next') &&
        (followsUnit ? isTrailing : isPostposed && (grammar.isVerbFinal || isPhrase(previous)));
      const isAlone =
        clause.every((other) => other.type !== 'filler') ||
        (clause.length <= 2 && element.atoms.length === 1);
      const target = findTarget(isBackward) ?? (isAlone ? earlierPhrases.at(-1) : undefined);
      // An adverb far before the food describes something else: ちょっと疲れたのでラーメン.
      const isDistant =
        target === phrasesAfter[0] &&
        clause
          .slice(index + 1, clause.indexOf(target))
          .some((other) => ['verb', 'meal'].includes(other.type));
      if (target && !isDistant) target.size = SIZES[type];
    } else if (type === 'negateNext' || type === 'negatePrevious') {
      const isBackward = type === 'negatePrevious' || phrasesAfter.length === 0;
      const scope = isBackward
        ? clause.slice(clause.indexOf(phraseBefore) + 1, index)
        : clause.slice(index + 1, clause.indexOf(phrasesAfter[0]));
      // "Left half the rice" is an amount.
      if (fraction && LEFTOVER_PATTERN.test(element.atoms[0].key)) return;
      if (scope.some((other) => other.type === 'meal') || scope.length > 3) return;
      if (!isBackward) {
        const hasAlternatives = clause.some((other) => other.type === 'alternative');
        for (const phrase of phrasesAfter.slice(0, hasAlternatives ? undefined : 1))
          phrase.isExcluded = true;
      } else if (
        phraseBefore &&
        (type === 'negatePrevious' ||
          (grammar.language !== 'en' &&
            clause.slice(index + 1).every((other) => other.type === 'verb')))
      ) {
        phraseBefore.isExcluded = true;
      }
    }
  });
}

/** Returns the phrases of `elements`, each with its `amount`, `size` and `isExcluded` if it has them. */
export function attachAmounts(elements, grammar) {
  const phrases = [];
  for (const clause of splitClauses(elements.map((element) => ({ ...element })))) {
    attachClause(clause, phrases, grammar);
    phrases.push(...clause.filter(isPhrase));
  }
  return phrases;
}
