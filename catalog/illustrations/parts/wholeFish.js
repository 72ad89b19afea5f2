import { createClosedPath, createEllipsePath, formatNumber, interpolatePoints, mapRange } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawSolid, drawSpeckles } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';

/** A grilled whole fish facing left, about 250 by 76 units; `depth` scales its height. */
export function drawWholeFish(context, { ramp = 'steel', backColor = '#4d6578', depth = 1, browning = 0.55 }) {
  const formatY = (value) => formatNumber(value * depth);
  const backPath = `M-120 2C-96 ${formatY(-44)} 10 ${formatY(-52)} 92 -7`;
  const scorePath = [-34, -2, 30].map((x) => `M${x} ${formatY(-19)}l-11 ${formatY(36)}`);
  return [
    drawSolid(context, 'M84 -6Q106 -14 126 -32Q122 -10 113 0Q122 10 126 32Q106 14 84 6Z', ramp, {
      fill: backColor,
      details: strokePath('M92 -2l26 -18M92 2l26 18M92 0h18', '#ffffff', 1, 0.4),
    }),
    drawSolid(context, `M-40 ${formatY(-30)}l20 -20q26 4 52 26Z`, ramp, { elevation: 0, fill: backColor }),
    drawSolid(context, `${backPath}V7C10 ${formatY(52)} -92 ${formatY(46)} -120 2Z`, ramp, {
      elevation: 4,
      bevel: 5,
      details: [
        [44, 30, 16].map((width) => strokePath(backPath, backColor, width * depth, 0.4)),
        drawBrowning(context, { count: 14, spread: [84, 20 * depth], radius: 22, color: '#cf8420', opacity: browning }),
        strokePath(scorePath, '#8a4a18', 7, 0.6),
        strokePath(scorePath, '#fff0d0', 3.2),
        strokePath(`M-78 ${formatY(-22)}Q-60 0 -78 ${formatY(24)}M-120 2l14 3M-66 5l18 2l-16 7`, getRamp(ramp)[3], 1.4),
      ],
    }),
    fillPath(createEllipsePath(5.5, 5.5, [-96, -4]), '#fffaf0'),
    fillPath(createEllipsePath(2.8, 2.8, [-96, -4]), '#3a3230'),
  ];
}

const drawTailFin = (context) =>
  drawSolid(context, 'M-6 -8Q16 -12 36 -28Q33 -8 25 0Q33 8 36 28Q16 12 -6 8Z', '#8a7358', {
    details: strokePath('M2 -2l27 -17M2 2l27 17M2 0h20', '#f0dcb8', 1, 0.6),
  });

/** A split, dried and grilled fish, flesh up with its tail to the right, about 250 by 130 units. */
export function drawHimono(context) {
  const path = 'M-100 0L-120 -22C-100 -78 10 -84 94 -9V9C10 84 -100 78 -120 22Z';
  const flakePaths = mapRange(12, (index) => `M${index * 14 - 58} -62q-2 40 -20 62q18 22 20 62`);
  return [
    translateGroup([94, 0], drawTailFin(context)),
    drawSolid(context, path, 'crust', {
      elevation: 4,
      bevel: 5,
      fill: context.addRadialGradient(['#fbe6b4', '#f4cb80', '#dc9a44']),
      details: [
        strokePath(flakePaths, '#c4782a', 1.4, 0.55),
        drawBrowning(context, { count: 14, spread: [96, 50], radius: 20, color: '#a8500f', opacity: 0.5 }),
        strokePath('M-100 0H94', '#9a5520', 8, 0.7),
        strokePath('M-96 0H90', '#fcebc6', 3),
        strokePath('M-80 -56Q-66 -26 -84 0Q-66 26 -80 56', '#8f5018', 2, 0.8),
        strokePath(path, '#74502e', 8, 0.8),
        strokePath('M-52 -40q16 -5 34 -2M-44 20h22', HIGHLIGHT_COLOR, 2.4, 0.7),
      ],
    }),
  ];
}

/** A butterflied, crumbed horse mackerel with its tail to the right, about 160 by 110 units. */
export function drawAjiFry(context) {
  // prettier-ignore
  const corners = [[58, -9], [10, -40], [-48, -57], [-64, -34], [-60, 0], [-64, 34], [-48, 57], [10, 40], [58, 9]];
  const points = corners.flatMap((corner, index) =>
    mapRange(7, (step) => interpolatePoints(corner, corners[(index + 1) % corners.length], step / 7).map((value) => value + context.random(-2, 2))),
  );
  const crumbs = { count: 130, spread: [70, 62], width: 2, length: 2.2, opacity: 0.8 };
  const [, , shade] = getRamp('crumb');
  return [
    context.transformGroup([58, 0, 0, 0.85], drawTailFin),
    drawSolid(context, createClosedPath(points), 'crumb', {
      elevation: 4,
      bevel: 5,
      details: [
        drawBrowning(context, { count: 7, spread: [52, 40], radius: 22, color: shade, opacity: 0.5 }),
        drawSpeckles(context, { ...crumbs, color: shade }),
        drawSpeckles(context, { ...crumbs, color: '#ffeab0' }),
      ],
    }),
  ];
}
