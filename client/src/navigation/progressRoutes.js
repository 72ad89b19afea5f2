import { ExerciseScreen } from '../screens/ExerciseScreen.js';
import { GoalScreen } from '../screens/GoalScreen.js';
import { WeightHistoryScreen } from '../screens/WeightHistoryScreen.js';

export const PROGRESS_ROUTES = {
  Goal: () => GoalScreen,
  Exercise: () => ExerciseScreen,
  WeightHistory: () => WeightHistoryScreen,
};
