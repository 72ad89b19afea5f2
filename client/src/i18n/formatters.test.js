import { expect, it } from 'vitest';
import { createFormatters } from './formatters.js';

it.each([
  ['en', 'January 2027', 'Fri', 'Jan 8 – Jan 14', '1,234.5'],
  ['ja', '2027年1月', '金', '1月8日〜1月14日', '1,234.5'],
  ['ko', '2027년 1월', '금', '1월 8일 ~ 1월 14일', '1,234.5'],
  ['zh-Hans', '2027年1月', '周五', '1月8日 – 1月14日', '1,234.5'],
  ['zh-Hant', '2027年1月', '週五', '1月8日～1月14日', '1,234.5'],
  ['vi', 'Tháng 1 năm 2027', 'T6', '8 thg 1 – 14 thg 1', '1.234,5'],
])('formats a month, weekday, date range and number in %s', (language, ...expectedTexts) => {
  const { formatDate, formatDateRange, formatNumber } = createFormatters(language);
  expect([
    formatDate('2027-01-08', 'yearMonth'),
    formatDate('2027-01-08', 'weekday'),
    formatDateRange('2027-01-08', '2027-01-14', 'monthDay'),
    formatNumber(1234.5),
  ]).toEqual(expectedTexts);
});

it.each([
  ['en', '12:30 AM', '12:00 PM', '7:00 PM'],
  ['ja', '0:30', '12:00', '19:00'],
  ['ko', '00:30', '12:00', '19:00'],
  ['zh-Hant', '00:30', '12:00', '19:00'],
])(
  'formats times after midnight, at noon and in the evening in %s',
  (language, ...expectedTexts) => {
    const { formatTime } = createFormatters(language);
    // Some ICU versions put a narrow no-break space before the day period.
    const texts = ['00:30', '12:00', '19:00'].map((time) => formatTime(time).normalize('NFKC'));
    expect(texts).toEqual(expectedTexts);
  },
);
