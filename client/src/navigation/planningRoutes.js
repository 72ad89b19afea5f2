import { AvoidTermsScreen } from '../screens/AvoidTermsScreen.js';
import { MyMenuScreen } from '../screens/MyMenuScreen.js';
import { ShoppingListScreen } from '../screens/ShoppingListScreen.js';
import { TreatDayScreen } from '../screens/TreatDayScreen.js';

export const PLANNING_ROUTES = {
  MyMenu: () => MyMenuScreen,
  AvoidTerms: () => AvoidTermsScreen,
  TreatDay: () => TreatDayScreen,
  ShoppingList: () => ShoppingListScreen,
};
