import { createRectanglePath } from '../geometry.js';
import { drawSolid } from '../shading.js';
import { drawRice } from './grains.js';
import { drawSlab } from './shapes.js';

/** Rice pressed into a rectangle of `size`. */
export const drawPackedRice = (context, { size: [width, height] }) =>
  drawSolid(context, createRectanglePath(width, height, 18), 'ivory', { details: drawRice(context, { radii: [width * 0.7, height * 0.7] }) });

/** A lunch box with rice in its left half, centered at (-76, 0), and an empty right half, centered at (76, 0). Each half is 144 by 224 units. */
export const drawRiceBentoBox = (context, { ramp = 'charcoal', innerRamp = 'lacquer' }) => [
  drawSlab(context, { size: [316, 244], cornerRadius: 26, ramp, elevation: 8 }),
  [-76, 76].map((x) =>
    context.transformGroup([x, 0], (halfContext) => drawSlab(halfContext, { size: [144, 224], cornerRadius: 18, ramp: innerRamp, elevation: 0, bevel: -5 })),
  ),
  context.transformGroup([-76, 0], (riceContext) => drawPackedRice(riceContext, { size: [134, 214] })),
];
