import { GoalScreen } from '../screens/GoalScreen.js';

export const PROGRESS_ROUTES = {
  Goal: () => GoalScreen,
};
