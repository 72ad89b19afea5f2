const APPEARANCES = {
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

/** Returns the `{icon, accent}` of an exercise category, which a newer app may have added. */
export const getExerciseAppearance = (category) => APPEARANCES[category] ?? { icon: 'fitness' };
