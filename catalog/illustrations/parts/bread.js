import { drawSolid, drawSpeckles } from '../shading.js';
import { createElement, fillPath, strokePath } from '../svg.js';

export function drawToast(context) {
  const path =
    'M-58 -26C-78 -42 -64 -72 -30 -72Q-12 -73 0 -69Q12 -73 30 -72C64 -72 78 -42 58 -26Q62 20 60 56Q60 68 46 68Q0 65 -46 68Q-60 68 -60 56Q-62 20 -58 -26Z';
  return [
    drawSolid(context, path, 'fried', { elevation: 6, bevel: 4, fill: '#c97a2b' }),
    createElement('g', { transform: 'translate(-1 -1.5) scale(.89)' }, [
      fillPath(path, '#fce6b0'),
      fillPath(
        path,
        context.addRadialGradient([
          [0, '#dd8d2c'],
          [0.65, '#eaa947'],
          [1, '#f6cd7c'],
        ]),
      ),
      strokePath(path, '#fdeaba', 4),
    ]),
    drawSpeckles(context, { count: 70, spread: [48, 54], color: '#b9671c', width: 1.8, length: 2, opacity: 0.4 }),
    drawSpeckles(context, { count: 60, spread: [50, 56], color: '#fff0c4', width: 1.7, length: 1.8, opacity: 0.65 }),
  ];
}
