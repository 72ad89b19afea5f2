import { createEllipsePath, createOpenPath, formatNumber, mapRange } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawBrowning, drawSolid, drawSpeckles } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';

export const RAMPS = {
  sponge: ['#fff0b8', '#fbdc86', '#e8bd5c', '#b98d3a'],
  chocolate: ['#8f5a3a', '#673a22', '#4a2715', '#32190d'],
};

/** A square portion in three-quarter view, about 136 by 110 units. `layerRamps` run from top to bottom; the top face is centered at (0, -22). */
export function drawLayeredSquare(context, { topRamp, layerRamps, waveAmplitude = 1, browning, height = 44 }) {
  const drawLayer = (ramp, index) => {
    const y = (index * height) / layerRamps.length;
    const points = mapRange(17, (step) => [step * 8.75 - 70, y + 9 - Math.abs(step - 8) * 3.6 + context.random(-waveAmplitude, waveAmplitude)]);
    return [fillPath(`${createOpenPath(points)}V70H-70Z`, getRamp(ramp)[1]), strokePath(createOpenPath(points), getRamp(ramp)[2], 1)];
  };
  return [
    drawSolid(context, `M-66 -22H66v${height}L4 ${height + 7}q-4 2 -8 0L-66 ${height - 22}Z`, layerRamps[0], {
      elevation: 5,
      details: [layerRamps.map(drawLayer), fillPath('M0 0L70 -30V70H0Z', '#3d1604', 0.14)],
    }),
    drawSolid(context, 'M-64 -26L-5 -52Q0 -54 5 -52L64 -26Q71 -21 64 -17L5 10Q0 12 -5 10L-64 -17Q-71 -21 -64 -26Z', topRamp, {
      elevation: 1,
      bevel: 3,
      details: translateGroup(
        [0, -22],
        browning
          ? drawBrowning(context, { count: 16, spread: [52, 24], radius: 9, color: '#cc5f14', opacity: browning })
          : drawSpeckles(context, { count: 90, spread: [60, 28], color: getRamp(topRamp)[2], length: 2 }),
      ),
    }),
  ];
}

/** A wedge of cake from the side, about 120 by 100 units. `layerRamps` run from top to bottom. */
export function drawCakeSlice(context, { topRamp = 'ivory', layerRamps = ['sponge', 'ivory', 'sponge'], fruitRamp }) {
  const layerHeight = 52 / layerRamps.length;
  const layers = layerRamps.map((ramp, index) => fillPath(`M-60 ${formatNumber(index * layerHeight)}l120 -12v60h-120Z`, getRamp(ramp)[1]));
  const fruitPaths = mapRange(4, (index) => createEllipsePath(10, 5.5, [index * 28 - 42, 24.2 - index * 2.8]));
  return [
    drawSolid(context, 'M-60 -4L60 -16V36Q60 40 56 40.5L-56 52Q-60 52 -60 48Z', layerRamps[0], {
      elevation: 5,
      details: [layers, fruitRamp && [fillPath(fruitPaths, getRamp(fruitRamp)[0]), strokePath(fruitPaths, getRamp(fruitRamp)[1], 2.4)]],
    }),
    drawSolid(context, 'M-61 -5L24 -50Q56 -42 61 -17V-10L-61 2Z', topRamp, { elevation: 0, bevel: 5 }),
  ];
}
