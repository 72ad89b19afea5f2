import sharp from 'sharp';
import { createRandom } from './createRandom.js';
import { MENU_TEXTS } from './menuTexts.js';

const FONT_SIZE_PX = 30;
const ROW_HEIGHT_PX = 62;
const MARGIN_PX = 70;
const GUTTER_PX = 80;
const PRICE_WIDTH_PX = 190;
const MAX_ROTATION_DEGREES = 8;
const COLOR_SCHEMES = [
  ['#ffffff', '#111111'],
  ['#f6edd8', '#3b2a1a'],
  ['#e9dcc0', '#222222'],
  ['#fbf3ee', '#5a1f1a'],
  ['#26302b', '#f1efe6'],
];

const escapeXml = (text) => text.replace(/[&<]/g, (character) => `&#${character.charCodeAt(0)};`);
const estimateWidth = (text) =>
  [...text].reduce((sum, character) => sum + (character > '\u2e80' ? 1 : 0.58) * FONT_SIZE_PX, 0);
const drawText = (text, x, y, attributes = '') =>
  `<text x="${x}" y="${y}" ${attributes}>${escapeXml(text)}</text>`;

function drawPage({ language, dishNames }, random) {
  const { fonts, titles, headings, footer, formatPrice } = MENU_TEXTS[language];
  const [backgroundColor, textColor] = random.pickOne(COLOR_SCHEMES);
  const rowCount = Math.ceil(dishNames.length / 2);
  const columnWidth = Math.round(Math.max(...dishNames.map(estimateWidth)) + PRICE_WIDTH_PX);
  const width = 2 * (columnWidth + MARGIN_PX) + GUTTER_PX;
  const height = 420 + rowCount * ROW_HEIGHT_PX;
  const hasLeaders = random.getNumber() < 0.4;

  const columns = random.pickSeveral(headings, 2).map((heading, columnIndex) => {
    const left = MARGIN_PX + columnIndex * (columnWidth + GUTTER_PX);
    const right = left + columnWidth;
    const top = 210 + columnIndex * random.pickOne([0, 0, 17, 31]);
    const rows = dishNames
      .slice(columnIndex * rowCount, (columnIndex + 1) * rowCount)
      .map((name, rowIndex) => {
        const y = top + (rowIndex + 1) * ROW_HEIGHT_PX;
        const price = formatPrice(Math.floor(random.getNumber(4, 30)));
        const leader = `<path d="M${left + estimateWidth(name) + 14} ${y}H${right - estimateWidth(price) - 14}" stroke="${textColor}" stroke-width="3" stroke-dasharray="3 8"/>`;
        return (
          drawText(name, left, y) +
          (hasLeaders ? leader : '') +
          drawText(price, right, y, 'text-anchor="end"')
        );
      });
    return `${drawText(heading, left, top, 'font-size="36" font-weight="bold"')}
      <path d="M${left} ${top + 18}H${right}" stroke="${textColor}" stroke-width="2"/>${rows.join('')}`;
  });

  const shadowStart = random.getNumber(0.2, 0.6);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="shadow" gradientTransform="rotate(${random.getNumber(0, 360)} 0.5 0.5)">
      <stop offset="${shadowStart}" stop-opacity="0"/>
      <stop offset="${shadowStart + random.getNumber(0.04, 0.3)}" stop-opacity="${random.getNumber(0.35, 0.6)}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="${backgroundColor}"/>
    <g font-family="${random.pickOne(fonts)}" font-size="${FONT_SIZE_PX}" fill="${textColor}">
      ${drawText(random.pickOne(titles), width / 2, 110, 'font-size="54" text-anchor="middle"')}
      ${columns.join('')}
      ${drawText(footer, width / 2, height - 60, 'font-size="22" text-anchor="middle"')}
    </g>
    <rect width="100%" height="100%" fill="url(#shadow)"/>
  </svg>`;
  return Buffer.from(svg);
}

/**
 * Returns a JPEG of a two-column menu of `dishNames`, with a title, headings and prices, rotated,
 * shadowed and slightly blurred. `seed` fixes all of it. It needs the Noto fonts.
 */
export async function renderMenu({ language, dishNames, seed }) {
  const random = createRandom(seed);
  const degrees = random.pickOne([-1, 1]) * random.getNumber(1, MAX_ROTATION_DEGREES);
  return sharp(drawPage({ language, dishNames }, random))
    .rotate(degrees, { background: '#6b5440' })
    .blur(random.getNumber(0.5, 0.9))
    .jpeg({ quality: 75 })
    .toBuffer();
}
