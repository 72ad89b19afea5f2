import { AiPlanScreen } from '../screens/AiPlanScreen.js';
import { FridgeScreen } from '../screens/FridgeScreen.js';
import { SubscriptionScreen } from '../screens/SubscriptionScreen.js';

export const AI_ROUTES = {
  AiPlan: () => AiPlanScreen,
  Fridge: () => FridgeScreen,
  Subscription: () => SubscriptionScreen,
};
