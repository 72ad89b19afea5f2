import { getRequired } from '../lookup.js';

const PLATE_STYLES = {
  blue: { bandRamp: 'indigo' },
  green: { bandRamp: 'herb' },
  yellow: { bandRamp: 'potato' },
  red: { bandRamp: 'lacquer' },
  celadon: { ramp: 'celadon', bandRamp: 'porcelain' },
  indigo: { ramp: 'indigo', bandRamp: 'porcelain' },
  charcoal: { ramp: 'charcoal', bandRamp: 'brass' },
  rose: { ramp: 'rose', bandRamp: 'porcelain' },
};

/** A dinner plate. Food fits within radii 125 by 113. */
export const arrangePlate = ({ style = 'blue', radii = [148, 136] }, layers) => ({
  utensil: 'chopsticks',
  layers: [['plate', { radii, ...getRequired(PLATE_STYLES, style, 'plate style') }, layers]],
});

/** A plate with rice on the left and, if given, the ramp `sauce` on the right, centered at (46, 8). */
export const arrangeRicePlate = ({ style = 'celadon', riceRamp, sauce }, layers) => ({
  ...arrangePlate({ style, radii: [152, 136] }, [
    ['rice', sauce ? { at: [-38, -8, 10], radii: [90, 98], ramp: riceRamp } : { at: [-52, -18], radii: [70, 74], ramp: riceRamp }],
    sauce && ['sauce', { at: [46, 8, 14], radii: [84, 101], ramp: sauce, jitter: 0.05 }],
    ...layers,
  ]),
  utensil: 'spoon',
});

/** A plate with a nest of long pasta or noodles in `noodleRamp`. */
export const arrangePastaPlate = ({ style = 'green', noodleRamp, width }, layers) => ({
  ...arrangePlate({ style, radii: [138, 138] }, [['pastaNest', { radius: 108, ramp: noodleRamp, width }], ...layers]),
  utensil: 'fork',
});

/** A small plate seen at 1.5 times the scale. Food fits within radius 75. */
export const arrangeDessertPlate = ({ style = 'rose' }, layers) => ({
  ...arrangePlate({ style, radii: [136, 136] }, [['group', { at: [0, 0, 0, 1.5] }, layers]]),
  utensil: 'fork',
});

/** A rectangular plate with the utensil below it. Food fits within 300 by 160. */
export const arrangePlatter = ({ ramp = 'indigo' }, layers) => ({
  utensil: 'chopsticks',
  isWide: true,
  layers: [['platter', { size: [340, 190], ramp, cornerRadius: 36 }, layers]],
});

/** A wooden serving board. Food fits within 290 by 230. */
export const arrangeBoard = ({ ramp = 'wood' }, layers) => ({ layers: [['tray', { size: [316, 256], ramp, cornerRadius: 60 }, layers]] });

/** A bamboo steamer. Food fits within radius 110. */
export const arrangeBasket = (_options, layers) => ({ utensil: 'chopsticks', layers: [['steamer', {}, layers]] });

/** An iron pan on a wooden trivet. Food fits within radius 115. */
export const arrangeSkillet = (_options, layers) => ({
  utensil: 'chopsticks',
  layers: [
    ['tray', { size: [270, 270], cornerRadius: 56 }],
    ['bowl', { radius: 137, ramp: 'charcoal' }, layers],
  ],
});
