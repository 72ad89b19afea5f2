import { createBlobPath, createEllipsePath, createRectanglePath } from '../geometry.js';
import { getRequired } from '../lookup.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawHighlight, drawSolid, drawSpeckles, drawStrands } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';
import { drawBowl } from './vessels.js';

export const RAMPS = {
  glass: ['#ffffff', '#eaf4f7', '#c8dde4', '#86a7b3'],
  coffee: ['#7d4622', '#552a12', '#3a1b0b', '#2a1307'],
  latte: ['#e6c096', '#cd9a66', '#ad7844', '#80542b'],
  beer: ['#ffdc63', '#f8b425', '#e08f12', '#ad6a0c'],
};

const STEM_PATH = 'M-5 30V92Q-8 102 -42 108Q0 120 42 108Q8 102 5 92V30Z';

const HANDLE_PATH = 'M50 -58H78Q102 -58 102 -32V28Q102 56 76 56H50V38H72Q84 38 84 26V-28Q84 -40 72 -40H50Z';

/** `rim` and `surface` are the [y, half width] of the opening and of the liquid. */
const GLASS_SHAPES = {
  tall: { path: 'M-60 -96L-47 96C-44 112 44 112 47 96L60 -96C58 -112 -58 -112 -60 -96Z', rim: [-96, 60], surface: [-68, 58] },
  short: { path: 'M-72 -62L-62 72C-58 92 58 92 62 72L72 -62C70 -81 -70 -81 -72 -62Z', rim: [-62, 72], surface: [-26, 69] },
  stein: { path: 'M-60 -84V92C-58 110 58 110 60 92V-84C58 -100 -58 -100 -60 -84Z', rim: [-84, 60], surface: [-60, 60], attachmentPath: HANDLE_PATH },
  wine: {
    path: 'M-44 -104C-70 -40 -58 30 0 36C58 30 70 -40 44 -104C42 -116 -42 -116 -44 -104Z',
    rim: [-104, 44],
    surface: [-48, 56],
    attachmentPath: STEM_PATH,
  },
};

function drawIceCubes(context, surfaceY) {
  const path = createRectanglePath(34, 34, 7);
  return [
    [-22, 12, 14],
    [20, 22, -20],
    [-8, 56, 32],
  ].map(([x, y, rotation]) =>
    context.transformGroup([x, surfaceY + y, rotation], () => [fillPath(path, '#ffffff', 0.3), strokePath(path, '#ffffff', 1.6, 0.65)]),
  );
}

const drawFoam = (context, ramp) =>
  drawSolid(context, 'M-60 30V8C-74 -6 -58 -24 -42 -18C-34 -34 -10 -32 -2 -24C12 -36 36 -30 40 -18C60 -24 74 -4 60 8V30C40 44 -40 44 -60 30Z', ramp, {
    elevation: 0,
    bevel: 5,
  });

/** A glass of the ramp `liquid`, from the side. `bottom` is a second liquid below it; `foam` and `straw` are ramps. */
export function drawGlass(context, { shape = 'tall', liquid, bottom, foam, straw, hasIce, hasBubbles }) {
  const { path, rim, surface, attachmentPath } = getRequired(GLASS_SHAPES, shape, 'glass shape');
  const createLevelPath = ([y, halfWidth]) => createEllipsePath(halfWidth, halfWidth * 0.2, [0, y]);
  const createLiquidFill = (ramp) => context.addLinearGradient(getRamp(ramp).slice(0, 3), [1, 0.2]);
  const details = [
    fillPath(`M-75 ${surface[0]}H75V115H-75Z`, createLiquidFill(liquid)),
    bottom && fillPath('M-75 48Q0 72 75 48V115H-75Z', createLiquidFill(bottom)),
    fillPath(createLevelPath(surface), getRamp(liquid)[0]),
    strokePath(createLevelPath(surface), getRamp(liquid)[2], 1.2, 0.7),
    hasBubbles &&
      translateGroup([0, surface[0] + 84], drawSpeckles(context, { count: 36, spread: [46, 70], color: '#ffffff', width: 3.6, length: 0.2, opacity: 0.55 })),
    hasIce && drawIceCubes(context, surface[0]),
    strokePath(path, getRamp('glass')[1], 8, 0.85),
    strokePath(`M-42 ${surface[0] + 20}l4 ${shape === 'wine' ? 22 : 80}`, '#ffffff', 6, 0.5),
  ];
  return [
    attachmentPath && drawSolid(context, attachmentPath, 'glass', { elevation: 4, bevel: 3 }),
    drawSolid(context, path, 'glass', { elevation: 5, details }),
    strokePath(createLevelPath(rim), getRamp('glass')[3], 1.2),
    foam && context.transformGroup([0, rim[0]], (foamContext) => drawFoam(foamContext, foam)),
    straw && drawStrands(context, `M20 ${surface[0]}L38 ${rim[0] - 38}`, straw, 8, 0),
  ];
}

/** A mug of the ramp `liquid`, from the side and slightly above. Its surface is centered at (0, -50). */
export const drawMug = (context, { liquid, ramp = 'indigo', hasHandle = true }) => [
  hasHandle && drawStrands(context, 'M66 -26C122 -36 118 52 60 48', ramp, 15),
  drawSolid(context, 'M-74 -56L-68 56C-64 100 64 100 68 56L74 -56Z', ramp, { elevation: 6, bevel: 12 }),
  drawSolid(context, createEllipsePath(74, 32, [0, -56]), ramp, {
    elevation: 0,
    fill: getRamp('porcelain')[1],
    details: [
      drawSolid(context, createEllipsePath(65, 25, [0, -50]), liquid, { elevation: 0 }),
      strokePath(createEllipsePath(74, 32, [0, -56]), getRamp('porcelain')[0], 8),
    ],
  }),
  strokePath('M-54 -14l3 62', HIGHLIGHT_COLOR, 6, 0.35),
  strokePath('M-16 -70c-14 -16 12 -24 0 -44M16 -68c-14 -16 12 -24 0 -44', '#ffffff', 5, 0.7),
];

/** A cup of the ramp `liquid`, from above. `foam` is the color of a ring of crema. */
export const drawCup = (context, { liquid, ramp = 'porcelain', foam, hasHandle = true }) => [
  hasHandle &&
    context.transformGroup([98, 36, 20], (handleContext) => drawSolid(handleContext, createRectanglePath(56, 24, 11), ramp, { elevation: 6, bevel: 3 })),
  drawBowl(context, { radius: 92, ramp }),
  drawSolid(context, createEllipsePath(77), liquid, {
    elevation: 0,
    bevel: -5,
    details: foam && strokePath(createBlobPath(context.random, 77, 77, { jitter: 0.03, vertexCount: 18 }), foam, 9, 0.75),
  }),
  drawHighlight(context, 60, 4, { opacity: 0.4, span: 0.3 }),
];
