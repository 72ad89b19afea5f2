import { roundTo } from '../numbers.js';

/** Spellings of each unit that may follow a typed number, after NFKC and lower-casing. */
const UNIT_SUFFIXES = {
  kg: ['kg', 'kgs', 'キロ', '킬로', '公斤', '千克'],
  lb: ['lb', 'lbs', 'ポンド', '파운드', '磅'],
  cm: ['cm', 'センチ', '센티', '厘米', '公分'],
  ft: ['ft', "'", '’'],
  in: ['in', '"', '”'],
  kcal: ['kcal', 'cal', 'calo', 'キロカロリー', '칼로리', '千卡', '大卡'],
  min: ['min', 'mins', '分', '분', '分钟', '分鐘', 'phút'],
  year: ['年', '년'],
};

/** Returns the digits and separators of `text`, or null if anything but `unit` follows them. */
function extractNumeral(text, unit) {
  const normalizedText = text.normalize('NFKC').replace(/。/g, '.').replace(/、/g, ',');
  const [, numeral, suffix] = /^([\d.,\s]*)([^]*)$/.exec(normalizedText.trim().toLowerCase());
  return suffix === '' || UNIT_SUFFIXES[unit]?.includes(suffix) ? numeral.trim() : null;
}

/**
 * Parses a typed non-negative decimal. Accepts a decimal point or comma, full-width characters,
 * surrounding spaces and a trailing `unit` (a key of `UNIT_SUFFIXES`). Returns null otherwise, so
 * "150 lb" in a kg field is not read as 150 kg.
 */
export function parseDecimal(text, unit) {
  const numeral = extractNumeral(text, unit);
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(numeral) ? Number(numeral.replace(',', '.')) : null;
}

/**
 * Parses a typed non-negative integer, like `parseDecimal`. A separator followed by exactly three
 * digits groups thousands ("1,200", "1.200"); any other fraction is rounded.
 */
export function parseInteger(text, unit) {
  const numeral = extractNumeral(text, unit);
  if (/^[1-9]\d{0,2}([.,\s]\d{3})+$/.test(numeral)) return Number(numeral.replace(/\D/g, ''));
  const value = parseDecimal(text, unit);
  return value === null ? null : roundTo(value);
}
