const CATEGORY_APPEARANCES = {
  walking: { icon: 'walk', accent: 'primary' },
  running: { icon: 'footsteps', accent: 'orange' },
  cycling: { icon: 'bicycle', accent: 'blue' },
  gym: { icon: 'barbell', accent: 'purple' },
  studio: { icon: 'body', accent: 'orange' },
  water: { icon: 'water', accent: 'blue' },
  sports: { icon: 'tennisball', accent: 'primary' },
  outdoor: { icon: 'trail-sign', accent: 'orange' },
  household: { icon: 'home', accent: 'purple' },
};

const EXERCISE_ICONS = {
  'dog-walking': 'paw',
  'stair-climbing': 'trending-up',
  'interval-training': 'stopwatch',
  'dance-class': 'musical-notes',
  zumba: 'musical-notes',
  soccer: 'football',
  futsal: 'football',
  basketball: 'basketball',
  baseball: 'baseball',
  golf: 'golf',
  bowling: 'bowling-ball',
  skiing: 'snow',
  'ice-skating': 'snow',
  cooking: 'restaurant',
  'grocery-shopping': 'cart',
  gardening: 'flower',
  'playing-with-children': 'happy',
};

/** Returns the `{icon, accent}` of an exercise. One that the catalog lacks has no `category`. */
export function getExerciseAppearance({ id, category }) {
  const { icon = 'fitness', accent } = CATEGORY_APPEARANCES[category] ?? {};
  return { icon: EXERCISE_ICONS[id] ?? icon, accent };
}
