// A cold drink cannot be recognized from above, so glasses and mugs are drawn from the side, before a round mat.
const createMat = (ramp) => ['disc', { radii: [134], ramp, elevation: 3, bevel: 2 }];

/** Takes the options of the part `glass`, and the ramp `mat`. */
export const arrangeGlass = ({ mat = 'porcelain', ...options }, layers) => ({ layers: [createMat(mat), ['glass', options, layers]] });

/** Takes the options of the part `mug`, and the ramp `mat`. */
export const arrangeMug = ({ mat = 'porcelain', ...options }, layers) => ({ layers: [createMat(mat), ['mug', options, layers]] });

/** A cup on a saucer, from above. Takes the options of the part `cup`; toppings fit within radius 72. */
export const arrangeCup = ({ saucer = 'celadon', ...options }, layers) => ({
  layers: [
    ['plate', { radii: [134, 134], ramp: saucer, bandRamp: 'porcelain' }],
    ['cup', options, layers],
  ],
});
