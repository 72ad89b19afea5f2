// [x, y, scale] of the main dish and then of each side dish, by the number of dishes.
// prettier-ignore
const ROUND_LAYOUTS = {
  2: [[-68, -14, 0.76], [114, 6, 0.5]],
  3: [[-64, -16, 0.78], [118, 64, 0.45], [118, -66, 0.45]],
  4: [[-74, -30, 0.72], [122, 50, 0.43], [100, -72, 0.43], [20, 88, 0.31]],
  5: [[-76, -36, 0.68], [122, 56, 0.43], [104, -70, 0.43], [16, 86, 0.31], [-128, 92, 0.28]],
};
// prettier-ignore
const WIDE_LAYOUTS = {
  2: [[-40, -50, 0.82], [116, 70, 0.45]],
  3: [[0, -64, 0.72], [-76, 60, 0.37], [76, 60, 0.37]],
  4: [[-52, -64, 0.72], [-84, 60, 0.37], [66, 60, 0.37], [128, -52, 0.34]],
  5: [[-52, -64, 0.72], [-110, 60, 0.37], [14, 60, 0.37], [132, -66, 0.34], [128, 44, 0.34]],
};

/** A set meal: the drawings of two to five `scenes` on a tray, the main dish first. `utensil` is a part name. */
export function arrangeTray({ scenes, ramp = 'birch', utensil = 'chopsticks' }, layers, arrangeScene) {
  const { isWide } = arrangeScene(scenes[0]);
  const layout = (isWide ? WIDE_LAYOUTS : ROUND_LAYOUTS)[scenes.length];
  if (!layout) throw new Error(`A tray holds 2 to 5 scenes, not ${scenes.length}`);
  const hasUtensil = isWide || scenes.length < 5;
  const utensilLayer = [utensil, { at: isWide && scenes.length > 2 ? [0, 124, -90, 0.7] : [-94, 114, -90, 0.7] }];
  const sceneLayers = layout.map(([x, y, scale], index) => ['scene', { id: scenes[index], at: [x, y, 0, scale] }]);
  return { layers: [['tray', { size: [384, 286], ramp }, [hasUtensil && utensilLayer, ...sceneLayers, ...layers]]] };
}
