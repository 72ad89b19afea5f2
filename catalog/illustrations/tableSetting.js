import { getRequired } from './lookup.js';
import { TABLE_COLORS } from './palette.js';
import { createRandom } from './random.js';

const NAPKIN_COLORS_BY_TABLE = {
  cream: ['#5b7fa8', '#d9735b', '#7fb3a3'],
  peach: ['#5b7fa8', '#e9bd5a', '#7fb3a3'],
  sky: ['#e9bd5a', '#d9735b', '#5b8fc4'],
  butter: ['#7fb3a3', '#d9735b', '#5b7fa8'],
};
const NAPKIN_TRANSFORMS = [
  [-120, 68, -14],
  [130, 68, 12],
  [-124, -62, 16],
  [128, -60, -14],
];

/** For each utensil: its part, the part's options, and its transforms beside a round dish and below a wide one. */
const UTENSILS = {
  chopsticks: ['chopsticks', {}, [168, 4, 184], [-30, 116, -94]],
  steelChopsticks: ['chopsticks', { ramp: 'steel', bandRamp: 'brass' }, [168, 4, 184], [-30, 116, -94]],
  spoon: ['spoon', {}, [170, 8, 2], [-30, 116, -92]],
  brassSpoon: ['spoon', { ramp: 'brass' }, [170, 12, 3], [-30, 116, -92]],
  woodenSpoon: ['spoon', { ramp: 'wood' }, [170, 8, 3], [-30, 116, -92]],
  soupSpoon: ['soupSpoon', {}, [165, 46, 6, 1.1], [-30, 116, -92]],
  fork: ['fork', {}, [170, 4, 3], [-30, 116, -92]],
};

function createUtensilLayer(utensil, isWide) {
  if (utensil === 'none') return undefined;
  const [partName, options, besideTransform, belowTransform] = getRequired(UTENSILS, utensil, 'utensil');
  return [partName, { ...options, at: isWide ? belowTransform : besideTransform }];
}

/** Places a scene's `arrangement` on a table with a napkin and a utensil. What `scene` leaves open follows from its id. */
export function createTableSetting(scene, { layers, utensil: defaultUtensil = 'none', isWide }) {
  const random = createRandom(scene.id);
  const selectRandom = (values) => values[Math.floor(random(0, values.length))];
  const { table = selectRandom(Object.keys(TABLE_COLORS)), utensil = defaultUtensil, extras } = scene;
  const napkin = {
    at: selectRandom(NAPKIN_TRANSFORMS),
    color: selectRandom(NAPKIN_COLORS_BY_TABLE[table]),
    isChecked: ['fork', 'spoon'].includes(utensil),
    ...scene.napkin,
  };
  const offsetFromUtensil = isWide ? [0, -20, -4] : [-10, -2];
  return {
    tableColors: TABLE_COLORS[table],
    layers: [['napkin', napkin], createUtensilLayer(utensil, isWide), ['group', { at: utensil === 'none' ? [0, -1] : offsetFromUtensil }, layers], ...extras],
  };
}
