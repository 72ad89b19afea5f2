import about from './about.json' with { type: 'json' };
import account from './account.json' with { type: 'json' };
import addSheet from './addSheet.json' with { type: 'json' };
import ahead from './ahead.json' with { type: 'json' };
import aiPlan from './aiPlan.json' with { type: 'json' };
import aiResult from './aiResult.json' with { type: 'json' };
import album from './album.json' with { type: 'json' };
import auth from './auth.json' with { type: 'json' };
import avoidTerms from './avoidTerms.json' with { type: 'json' };
import bodyPhotos from './bodyPhotos.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import diary from './diary.json' with { type: 'json' };
import errors from './errors.json' with { type: 'json' };
import exercise from './exercise.json' with { type: 'json' };
import fridge from './fridge.json' with { type: 'json' };
import goal from './goal.json' with { type: 'json' };
import guide from './guide.json' with { type: 'json' };
import home from './home.json' with { type: 'json' };
import links from './links.json' with { type: 'json' };
import meal from './meal.json' with { type: 'json' };
import myMenu from './myMenu.json' with { type: 'json' };
import navigation from './navigation.json' with { type: 'json' };
import onboarding from './onboarding.json' with { type: 'json' };
import photos from './photos.json' with { type: 'json' };
import picker from './picker.json' with { type: 'json' };
import pro from './pro.json' with { type: 'json' };
import progress from './progress.json' with { type: 'json' };
import reminders from './reminders.json' with { type: 'json' };
import review from './review.json' with { type: 'json' };
import settings from './settings.json' with { type: 'json' };
import shoppingList from './shoppingList.json' with { type: 'json' };
import subscription from './subscription.json' with { type: 'json' };
import sync from './sync.json' with { type: 'json' };
import treatDay from './treatDay.json' with { type: 'json' };

/** The messages of each namespace: `{key: {language: text}}`. */
export const MESSAGES = {
  about,
  account,
  addSheet,
  ahead,
  aiPlan,
  aiResult,
  album,
  auth,
  avoidTerms,
  bodyPhotos,
  common,
  diary,
  errors,
  exercise,
  fridge,
  goal,
  guide,
  home,
  links,
  meal,
  myMenu,
  navigation,
  onboarding,
  photos,
  picker,
  pro,
  progress,
  reminders,
  review,
  settings,
  shoppingList,
  subscription,
  sync,
  treatDay,
};
