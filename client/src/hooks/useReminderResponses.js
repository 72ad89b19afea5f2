import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { loadMeal } from '../store/mealQueries.js';
import { hashPlannedDishes } from '../store/reminderQueries.js';
import { createMutex } from '../sync/mutex.js';
import { useErrorToast } from './useErrorToast.js';
import { useMealActions } from './useMealActions.js';
import { useServices } from './useRuntime.js';
import { useDiary, useSession } from './useSession.js';

const HANDLED_IDS_KEY = 'handledNotificationIds';
const MAX_HANDLED_ID_COUNT = 100;

/** Logs the plan when a notification's "Ate" is pressed; any other press opens the meal or Home. */
export function useReminderResponses() {
  const { notifications } = useServices();
  const { userStorage } = useSession();
  const { replica } = useDiary();
  const { eatPlan } = useMealActions();
  const navigation = useNavigation();
  const showError = useErrorToast();

  async function eatPlanOnce(notificationId, target) {
    // Android repeats the launch intent when it restores the app, which would override an Undo.
    const handledIds = (await userStorage.read(HANDLED_IDS_KEY)) ?? [];
    if (handledIds.includes(notificationId) || !(await eatPlan(target))) return;
    await userStorage.write(
      HANDLED_IDS_KEY,
      [...handledIds, notificationId].slice(-MAX_HANDLED_ID_COUNT),
    );
  }

  async function applyResponse({ id, data: { date, slot, planHash }, isEatAction }) {
    if (!planHash) return navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    const target = { date, slot };
    // The plan may have changed since delivery, and "Ate" means the dishes that the text named.
    const isSamePlan = hashPlannedDishes(await loadMeal(replica, target)) === planHash;
    if (isEatAction && isSamePlan) return eatPlanOnce(id, target);
    return navigation.navigate('MealDetail', target);
  }

  const handleResponse = useEffectEvent((response) => applyResponse(response).catch(showError));

  useEffect(() => {
    const runExclusive = createMutex();
    return notifications.subscribeToResponses((response) =>
      runExclusive(() => handleResponse(response)),
    );
  }, [notifications]);
}
