import { drawBrowning } from '../shading.js';

/** The browned blisters of a gratin over an ellipse of radii `spread`. */
export const drawBakedSpots = (context, { count, spread }) => drawBrowning(context, { count, spread, radius: 11, color: '#c26a14', opacity: 0.75 });
