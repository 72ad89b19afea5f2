import { addDays, countDaysBetween, DAYS_PER_WEEK } from '@tsugimeshi/core';
import { I18n } from 'i18n-js';
import { createFormatters } from './formatters.js';
import { MESSAGES } from './messages/index.js';

const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };
const MAX_DISTANCE_WITHOUT_YEAR_DAYS = 180;

const getHttpErrorKey = (status) =>
  status >= 500 ? 'errors.code.server_error' : 'errors.unexpected';

const translators = new Map();

function createI18n(language, formatNumber) {
  const messages = {};
  for (const [namespace, entries] of Object.entries(MESSAGES)) {
    for (const key of Object.keys(entries))
      messages[`${namespace}.${key}`] = entries[key][language];
  }
  // The keys are flat, so the separator is a character that no key contains.
  const i18n = new I18n({ [language]: messages }, { locale: language, defaultSeparator: '/' });
  i18n.pluralization.register(language, (_, count) => (count === 1 ? ['one', 'other'] : ['other']));
  // One pass: the default would also expand a placeholder inside a user's dish name.
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (placeholder, name) =>
      typeof values[name] === 'number' ? formatNumber(values[name]) : (values[name] ?? placeholder),
    );
  return { i18n, hasMessage: (key) => key in messages };
}

function createTranslator(language) {
  const formatters = createFormatters(language);
  const { i18n, hasMessage } = createI18n(language, formatters.formatNumber);
  const t = (key, values) => i18n.t(key, values);

  return {
    ...formatters,
    language,
    /** Translates `key`. Numbers in `values` are localized, so pass a year as a string. */
    t,
    formatKcal: (kcal) => t('common.kcal', { kcal }),
    /** Formats `date` as Today, Yesterday, Tomorrow, or with its weekday and, if needed, year. */
    formatDay(date, today) {
      const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
      const isThisYear = date.slice(0, 4) === today.slice(0, 4);
      return key ? t(key) : formatters.formatDate(date, isThisYear ? 'weekdayDate' : 'weekdayFull');
    },
    /** Formats the seven days from `startDate` as a range, with the year if it is far from `today`. */
    formatWeek(startDate, today) {
      const isDistant =
        Math.abs(countDaysBetween(today, startDate)) > MAX_DISTANCE_WITHOUT_YEAR_DAYS;
      const endDate = addDays(startDate, DAYS_PER_WEEK - 1);
      return formatters.formatDateRange(startDate, endDate, isDistant ? 'medium' : 'monthDay');
    },
    /**
     * Returns the message for `error.code`, else a general one for the HTTP `error.status`.
     * `localErrorKey` is the message for an error raised on the phone.
     */
    describeError(error, localErrorKey = 'errors.unexpected') {
      const fallbackKey = error?.status ? getHttpErrorKey(error.status) : localErrorKey;
      const key = `errors.code.${error?.code}`;
      return t(hasMessage(key) ? key : fallbackKey);
    },
  };
}

/** Returns the shared translator and formatters of `language`. */
export function getTranslator(language) {
  if (!translators.has(language)) translators.set(language, createTranslator(language));
  return translators.get(language);
}
