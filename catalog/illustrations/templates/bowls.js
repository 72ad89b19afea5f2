// A template returns the layers of a dish that is centered at the origin and about 276 units high.
import { getRequired } from '../lookup.js';

const BOWL_STYLES = {
  ramen: { ramp: 'lacquer', innerRamp: 'porcelain', pattern: 'meander' },
  indigo: { ramp: 'indigo', pattern: 'stripe', patternRamp: 'porcelain' },
  china: { ramp: 'indigo', innerRamp: 'porcelain', pattern: 'scallop' },
  celadon: { ramp: 'celadon', pattern: 'line', patternRamp: 'porcelain' },
  white: { ramp: 'porcelain', pattern: 'line', patternRamp: 'indigo' },
  lacquer: { ramp: 'charcoal', innerRamp: 'lacquer' },
  charcoal: { ramp: 'charcoal' },
  clay: { ramp: 'clay', pattern: 'line', patternRamp: 'dough' },
  wood: { ramp: 'wood' },
  steel: { ramp: 'steel', pattern: 'line' },
  brass: { ramp: 'brass' },
};

const NOODLE_STYLES = {
  ramen: { waveAmplitude: 2.8 },
  straight: {},
  udon: { ramp: 'ivory', width: 8, bundleCount: 7 },
  flat: { ramp: 'ivory', width: 6, bundleCount: 7 },
  vermicelli: { ramp: 'ivory', width: 3.2, bundleCount: 13 },
  soba: { ramp: 'soba', bundleCount: 12 },
  fried: { ramp: 'miso', waveAmplitude: 2, bundleCount: 12 },
};

/** An empty bowl. Food fits within radius 112. */
export const arrangeBowl = ({ style = 'indigo' }, layers) => ({
  utensil: 'chopsticks',
  layers: [['bowl', { radius: 138, ...getRequired(BOWL_STYLES, style, 'bowl style') }, layers]],
});

/** A bowl of the ramp `broth`. The layers in `submerged` lie under its surface. */
export const arrangeSoupBowl = ({ style = 'china', broth = 'stock', oilColor, submerged }, layers) => ({
  ...arrangeBowl({ style }, [
    ['broth', { radius: 115, ramp: broth, oilColor }],
    submerged && ['group', {}, [...submerged, ['brothOverlay', { radius: 115, ramp: broth }]]],
    ...layers,
  ]),
  utensil: 'soupSpoon',
});

/** A bowl of `noodles`, dry unless `broth` is given. `noodleRamp` recolors them. */
export function arrangeNoodleBowl({ style = 'ramen', broth, oilColor, noodles = 'ramen', noodleRamp }, layers) {
  const options = { radius: 103, ramp: 'noodle', ...getRequired(NOODLE_STYLES, noodles, 'noodle style'), ...(noodleRamp && { ramp: noodleRamp }) };
  if (!broth) return arrangeBowl({ style }, [['disc', { radii: [98], ramp: options.ramp, isShaded: true }], ['noodles', options], ...layers]);
  return { ...arrangeSoupBowl({ style, broth, oilColor, submerged: [['noodles', options]] }, layers), utensil: 'chopsticks' };
}

/** A bowl filled with rice, which is white unless `riceRamp` is given. */
export const arrangeRiceBowl = ({ style, riceRamp }, layers) => arrangeBowl({ style }, [['rice', { radii: [113], ramp: riceRamp }], ...layers]);

/** A side dish seen at twice the scale, so that it stays legible on a tray. Food fits within radius 55. */
export const arrangeSmallBowl = ({ style = 'celadon', broth, oilColor }, layers) =>
  arrangeBowl({ style }, [['group', { at: [0, 0, 0, 2] }, [broth && ['broth', { radius: 57, ramp: broth, oilColor }], ...layers]]]);

/** A pot with handles, filled with the ramp `broth`. The layers in `submerged` lie under its surface. */
export const arrangePot = ({ ramp = 'charcoal', broth = 'stock', oilColor, submerged }, layers) => ({
  utensil: 'brassSpoon',
  layers: [
    ['stonePot', { at: [0, 0, -32], radius: 136, ramp }],
    ['broth', { radius: 118, ramp: broth, oilColor }],
    submerged && ['group', {}, [...submerged, ['brothOverlay', { radius: 118, ramp: broth }]]],
    ...layers,
  ],
});
