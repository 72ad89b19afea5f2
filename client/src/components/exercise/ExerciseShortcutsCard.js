import { getExercise } from '@tsugimeshi/catalog';
import { useRecentExercises } from '../../hooks/useRecentExercises.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../common/Card.js';
import { Grid } from '../common/Grid.js';
import { Tile } from '../common/Tile.js';
import { getExerciseAppearance } from './exerciseAppearances.js';

const COMMON_EXERCISE_IDS = [
  'walking',
  'jogging',
  'cycling',
  'weight-training',
  'yoga',
  'swimming',
];

/** The recent exercises, filled up with common ones. Pressing one calls `onSelect(exercise)`. */
export function ExerciseShortcutsCard({ onSelect }) {
  const { t, language } = useTranslation();
  const recentExercises = useRecentExercises();
  const commonExercises = COMMON_EXERCISE_IDS.filter(
    (id) => !recentExercises.some((exercise) => exercise.id === id),
  ).map((id) => getExercise(id, language));
  const exercises = [...recentExercises, ...commonExercises].slice(0, COMMON_EXERCISE_IDS.length);

  return (
    <Card title={t('exercise.shortcuts')}>
      <Grid columnCount={2}>
        {exercises.map((exercise) => (
          <Tile
            key={exercise.id}
            {...getExerciseAppearance(exercise)}
            title={exercise.name}
            onPress={() => onSelect(exercise)}
          />
        ))}
      </Grid>
    </Card>
  );
}
