// The rules of the body and goal form, shared by onboarding and the Goal screen. "Values" are the
// form's texts and choices; "fields" are the parsed result, in kg and cm.
import { AGE_YEARS_RANGE, HEIGHT_CM_RANGE } from '../limits.js';
import { isInRange, roundTo } from '../numbers.js';
import { putWeightLog } from '../progress/weightLogs.js';
import { putRecord } from '../records/changes.js';
import { parseDecimal, parseInteger } from '../text/parseNumber.js';
import { calculateAge } from './dailyGuide.js';
import { calculateDefaultTargetDate, calculateMinimumWeight } from './targetWeight.js';
import {
  getWeightUnit,
  INCHES_PER_FOOT,
  toCentimeters,
  toDisplayMinimumWeight,
  toFeetAndInches,
} from './units.js';
import { formatWeightInput, parseWeightInput } from './weightInput.js';

const WEIGHT_VALUE_NAMES = ['weight', 'startWeight', 'targetWeight'];

const createFailure = (code, parameters) => ({ error: { code, ...parameters } });
const parseChoice = (value) => (value ? { value } : createFailure('choiceRequired'));

function formatHeight(heightCm, units) {
  if (!heightCm || units !== 'imperial') return { height: String(heightCm ?? ''), inches: '' };
  const { feet, inches } = toFeetAndInches(heightCm);
  return { height: String(feet), inches: String(inches) };
}

function parseHeightText(values) {
  if (values.units !== 'imperial') return roundTo(parseDecimal(values.height, 'cm') ?? 0, 1);
  const feet = parseDecimal(values.height, 'ft');
  const inches = values.inches.trim() === '' ? 0 : parseDecimal(values.inches, 'in');
  // "5.6" feet may mean 5 ft 6 in or 5 ft 7.2 in, so it is refused.
  const isValid = Number.isInteger(feet) && inches !== null && inches < INCHES_PER_FOOT;
  return isValid ? toCentimeters({ feet, inches }) : null;
}

function parseHeight(values) {
  const exactText = formatHeight(values.exact.heightCm, values.units);
  const isUnchanged = values.height === exactText.height && values.inches === exactText.inches;
  const heightCm = isUnchanged ? values.exact.heightCm : parseHeightText(values);
  if (isInRange(heightCm, HEIGHT_CM_RANGE)) return { value: heightCm };
  if (values.units !== 'imperial') return createFailure('heightRange', HEIGHT_CM_RANGE);
  const [min, max] = [HEIGHT_CM_RANGE.min, HEIGHT_CM_RANGE.max]
    .map(toFeetAndInches)
    .map(({ feet, inches }) => `${feet}′${inches}″`);
  return createFailure('imperialHeightRange', { min, max });
}

function parseBirthYear(text, today) {
  const birthYear = parseInteger(text, 'year') ?? 0;
  const age = calculateAge(birthYear, today);
  if (isInRange(age, AGE_YEARS_RANGE)) return { value: birthYear };
  return age >= 0 && age < AGE_YEARS_RANGE.min
    ? createFailure('underAge', { age: AGE_YEARS_RANGE.min })
    : createFailure('birthYearFormat');
}

function parseWeight(values, name, saved) {
  return parseWeightInput(values[name], {
    units: values.units,
    exactKg: values.exact[`${name}Kg`],
    maskedKg: saved?.hideWeight ? saved[`${name}Kg`] : undefined,
  });
}

function parseTargetWeight(values, { heightCm, weightKg, saved }) {
  const result = parseWeight(values, 'targetWeight', saved);
  const minimumKg = calculateMinimumWeight(heightCm ?? 0);
  if (result.value < minimumKg) {
    const min = toDisplayMinimumWeight(minimumKg, values.units);
    return createFailure('belowMinimum', { min, unit: getWeightUnit(values.units) });
  }
  // A saved target that has been reached does not block other edits.
  const isSaved = saved?.goal === 'lose' && result.value === saved.targetWeightKg;
  return result.value >= weightKg && !isSaved ? createFailure('targetNotLower') : result;
}

/**
 * Returns the form's initial values. `saved` is the profile plus the current `weightKg`, and is
 * omitted at onboarding. With `hideWeight`, the weight texts are blank.
 */
export function createGoalValues(saved = {}) {
  const { units = 'metric', goal = 'lose', heightCm, weightKg, startWeightKg } = saved;
  const { targetWeightKg, targetDate = null } = goal === 'lose' ? saved : {};
  const exact = { heightCm, weightKg, startWeightKg, targetWeightKg };
  const formatWeight = (name) =>
    saved.hideWeight ? '' : formatWeightInput(exact[`${name}Kg`], units);
  return {
    units,
    goal,
    targetDate,
    exact,
    sex: saved.sex ?? null,
    activity: saved.activity ?? null,
    birthYear: String(saved.birthYear ?? ''),
    ...formatHeight(heightCm, units),
    ...Object.fromEntries(WEIGHT_VALUE_NAMES.map((name) => [name, formatWeight(name)])),
  };
}

/** Returns `values` with the height and each valid, non-blank weight converted to `units`. */
export function convertGoalValues(values, units) {
  if (units === values.units) return values;
  const exact = { heightCm: parseHeight(values).value };
  const texts = formatHeight(exact.heightCm, units);
  for (const name of WEIGHT_VALUE_NAMES) {
    exact[`${name}Kg`] = parseWeight(values, name).value;
    texts[name] = formatWeightInput(exact[`${name}Kg`], units) || values[name];
  }
  return { ...values, ...texts, units, exact };
}

/**
 * Parses and checks the form on the date `today`; `saved` is as for `createGoalValues`.
 * @returns {{fields: object, errors: object}} An invalid field is undefined in `fields`, and
 *   `errors` holds `{code, ...parameters}` under the name of its value.
 */
export function parseGoalValues(values, { today, saved }) {
  const results = {
    sex: parseChoice(values.sex),
    birthYear: parseBirthYear(values.birthYear, today),
    height: parseHeight(values),
    weight: parseWeight(values, 'weight', saved),
    activity: parseChoice(values.activity),
    ...(saved && { startWeight: parseWeight(values, 'startWeight', saved) }),
  };
  const heightCm = results.height.value;
  const weightKg = results.weight.value;
  const target = { targetWeightKg: null, targetDate: null };
  if (values.goal === 'lose') {
    results.targetWeight = parseTargetWeight(values, { heightCm, weightKg, saved });
    target.targetWeightKg = results.targetWeight.value;
    target.targetDate =
      values.targetDate ?? calculateDefaultTargetDate({ ...target, weightKg, today });
  }

  const failures = Object.entries(results).filter(([, result]) => result.error);
  return {
    errors: Object.fromEntries(failures.map(([name, result]) => [name, result.error])),
    fields: {
      ...target,
      heightCm,
      weightKg,
      startWeightKg: saved ? results.startWeight.value : weightKg,
      birthYear: results.birthYear.value,
      sex: results.sex.value,
      activity: results.activity.value,
      goal: values.goal,
      units: values.units,
    },
  };
}

/**
 * Returns the mutations that store valid `fields` in `profile`. A weight other than
 * `previousWeightKg` becomes the weigh-in of `today`.
 */
export function buildGoalMutations({ profile, fields, previousWeightKg, today }) {
  const { weightKg, ...profileFields } = fields;
  return [
    putRecord('profile', { ...profile, ...profileFields }),
    ...(weightKg === previousWeightKg ? [] : [putWeightLog(today, weightKg)]),
  ];
}
