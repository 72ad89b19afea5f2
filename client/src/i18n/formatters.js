const DATE_STYLES = {
  full: { year: 'numeric', month: 'long', day: 'numeric' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  weekdayDate: { weekday: 'short', month: 'short', day: 'numeric' },
  weekdayFull: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  yearMonth: { year: 'numeric', month: 'long' },
  weekday: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
  time: { hour: 'numeric', minute: '2-digit' },
};

// ICU's day periods vary by version: Korean can get a Latin "PM", and zh-Hant noon "下午12:00".
const TIME_24_HOUR = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };

const DATE_STYLE_OVERRIDES = {
  ko: { time: TIME_24_HOUR },
  'zh-Hant': { time: TIME_24_HOUR },
  // T2 to CN, as on Vietnamese calendars: "Thứ 2" wraps in a row of seven days.
  vi: { weekday: { weekday: 'narrow' } },
};

const RANGE_SEPARATORS = { ja: '〜', ko: ' ~ ', 'zh-Hant': '～' };

// ICU returns a Vietnamese month in lower case, but `yearMonth` is used as a heading.
const capitalizeText = (text) => text[0].toUpperCase() + text.slice(1);

/** Returns the number and date formatters of `language`. Each Intl object is built on first use. */
export function createFormatters(language) {
  let numberFormat;
  const dateFormats = {};
  // Diary dates and times are wall-clock values: formatting them as UTC keeps them unshifted.
  const formatUtc = (isoString, style) =>
    (dateFormats[style] ??= new Intl.DateTimeFormat(language, {
      ...(DATE_STYLE_OVERRIDES[language]?.[style] ?? DATE_STYLES[style]),
      timeZone: 'UTC',
    })).format(new Date(isoString));
  const formatDate = (date, style = 'weekdayDate') =>
    capitalizeText(formatUtc(`${date}T12:00:00Z`, style));

  return {
    /** Formats `value` with grouping and at most two decimals. */
    formatNumber: (value) =>
      (numberFormat ??= new Intl.NumberFormat(language, { maximumFractionDigits: 2 })).format(
        value,
      ),
    /** Formats a YYYY-MM-DD `date`; `style` is a key of `DATE_STYLES`. */
    formatDate,
    /** Formats the YYYY-MM-DD `startDate` and `endDate` as a range, each in `style`. */
    formatDateRange: (startDate, endDate, style) =>
      [startDate, endDate]
        .map((date) => formatDate(date, style))
        .join(RANGE_SEPARATORS[language] ?? ' – '),
    /** Formats an HH:mm `time`. */
    formatTime: (time) => formatUtc(`2000-01-01T${time}:00Z`, 'time'),
  };
}
