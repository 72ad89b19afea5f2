import { addDays, countDaysBetween, DAYS_PER_WEEK } from '@tsugimeshi/core';
import { I18n } from 'i18n-js';
import { createFormatters } from './formatters.js';
import { MESSAGES } from './messages/index.js';

const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };
const MAX_DISTANCE_WITHOUT_YEAR_DAYS = 180;

const getHttpErrorKey = (status) =>
  status >= 500 ? 'errors.code.server_error' : 'errors.unexpected';

const translators = new Map();

function findMessage(key, language) {
  const [namespace] = key.split('.');
  return MESSAGES[namespace]?.[key.slice(namespace.length + 1)]?.[language];
}

function createTranslateFunction(language, formatNumber) {
  // The keys are flat, so the separator is a character that no key contains.
  const i18n = new I18n({}, { locale: language, defaultSeparator: '/' });
  i18n.pluralization.register(language, (_, count) => (count === 1 ? ['one', 'other'] : ['other']));
  // One pass: the default would also expand a placeholder inside a user's dish name.
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (placeholder, name) =>
      typeof values[name] === 'number' ? formatNumber(values[name]) : (values[name] ?? placeholder),
    );

  // A message is stored on its first use, because storing all of them would delay the first screen.
  const storedKeys = new Set();
  return (key, values) => {
    if (!storedKeys.has(key)) {
      i18n.store({ [language]: { [key]: findMessage(key, language) } });
      storedKeys.add(key);
    }
    return i18n.t(key, values);
  };
}

function createTranslator(language) {
  const formatters = createFormatters(language);
  const t = createTranslateFunction(language, formatters.formatNumber);

  function formatDay(date, today) {
    const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return key ? t(key) : formatters.formatDate(date, isThisYear ? 'weekdayDate' : 'weekdayFull');
  }

  return {
    ...formatters,
    language,
    /** Translates `key`. Numbers in `values` are localized, so pass a year as a string. */
    t,
    /** Returns the name of a link's other user, or a placeholder if that user has none. */
    formatUserName: ({ displayName }) => displayName ?? t('links.unnamed'),
    formatKcal: (kcal) => t('common.kcal', { kcal }),
    /** Formats `date` as Today, Yesterday, Tomorrow, or with its weekday and, if needed, year. */
    formatDay,
    /** Formats the day and slot of a meal as one label, such as "Today · Lunch". */
    formatMealLabel: ({ date, slot }, today) =>
      `${formatDay(date, today)} · ${t(`common.slot.${slot}`)}`,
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
      return t(findMessage(key, language) ? key : fallbackKey);
    },
  };
}

/** Returns the shared translator and formatters of `language`. */
export function getTranslator(language) {
  if (!translators.has(language)) translators.set(language, createTranslator(language));
  return translators.get(language);
}
