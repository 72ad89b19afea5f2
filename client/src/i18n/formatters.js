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

/** Returns the number and date formatters of `language`. Each Intl object is built on first use. */
export function createFormatters(language) {
  let numberFormat;
  const dateFormats = {};
  // Diary dates and times are wall-clock values: formatting them as UTC keeps them unshifted.
  const formatUtc = (isoString, style) =>
    (dateFormats[style] ??= new Intl.DateTimeFormat(language, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    })).format(new Date(isoString));

  return {
    /** Formats `value` with grouping and at most two decimals. */
    formatNumber: (value) =>
      (numberFormat ??= new Intl.NumberFormat(language, { maximumFractionDigits: 2 })).format(
        value,
      ),
    /** Formats a YYYY-MM-DD `date`; `style` is a key of `DATE_STYLES`. */
    formatDate: (date, style = 'weekdayDate') => formatUtc(`${date}T12:00:00Z`, style),
    /** Formats an HH:mm `time`. */
    formatTime: (time) => formatUtc(`2000-01-01T${time}:00Z`, 'time'),
  };
}
