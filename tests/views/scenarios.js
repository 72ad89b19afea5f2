import { randomUUID } from 'node:crypto';
import { getDish, getIngredient } from '@tsugimeshi/catalog';
import { FREE_AI_USE_LIMIT } from '@tsugimeshi/core';
import { spendAiUses } from '../../dev/server/spendAiUses.js';
import {
  createAccount,
  createDemoDieter,
  createEmptyDieter,
  createLinkedPro,
  createPro,
} from './accounts.js';
import {
  DIETER_VIEWS,
  DISCARD_SCREEN_STEPS,
  DISCARD_SHEET_STEPS,
  pressBoardCell,
} from './dieterViews.js';
import { fillField, pressControl, waitForControl } from './steps.js';

const joinCatalogNames = (getEntry, ids, language) =>
  ids.map((id) => getEntry(id, language).name).join(', ');

const SIGN_IN_VIEWS = [
  { state: 'SignInScreen' },
  { state: 'SignInScreen/invalid', steps: ['auth.sendCode'] },
  {
    state: 'SignInScreen/code',
    steps: [
      fillField('auth.email', () => `${randomUUID()}@example.com`),
      'auth.sendCode',
      waitForControl('auth.signIn'),
    ],
  },
];

const ONBOARDING_VIEWS = [
  { state: 'AccountSetupScreen' },
  {
    state: 'OnboardingScreen/disclaimer',
    steps: [
      fillField('auth.setup.name', 'Mika'),
      'common.continue',
      waitForControl('onboarding.acknowledge'),
    ],
  },
  { state: 'OnboardingScreen/body', steps: ['onboarding.acknowledge'] },
  {
    state: 'OnboardingScreen/activity',
    steps: [
      pressControl('goal.sex.female', 'radio'),
      fillField('goal.birthYear', '1992'),
      fillField('goal.height', '162'),
      fillField('goal.weight', '64'),
      'common.continue',
      pressControl('goal.activity.mid', 'radio'),
    ],
  },
  {
    state: 'OnboardingScreen/goal',
    steps: ['common.continue', fillField('goal.targetWeight', '45')],
  },
  {
    state: 'OnboardingScreen/mealTimes',
    steps: [fillField('goal.targetWeight', '58'), 'common.continue'],
  },
  { state: 'OnboardingScreen/guide', steps: ['common.continue'] },
];

const AI_VIEWS = [
  {
    sheet: 'AddSheet/dinner',
    steps: ['addSheet.title', pressControl('common.slot.dinner', 'radio')],
    children: [
      { sheet: 'PrintedMenuSheet', steps: ['aiResult.menu.title'] },
      {
        sheet: 'WriteSheet',
        steps: ['aiResult.write.title'],
        children: [
          {
            state: 'WriteSheet/failed',
            steps: [
              fillField('aiResult.write.label', '???'),
              'aiResult.write.read',
              waitForControl('addSheet.pick'),
            ],
          },
          {
            sheet: 'AiResultSheet',
            steps: [
              fillField(
                'aiResult.write.label',
                ({ language }) =>
                  `${joinCatalogNames(getDish, ['grilled-salmon', 'rice'], language)}, zorblat`,
              ),
              'aiResult.write.read',
            ],
            closeSteps: DISCARD_SHEET_STEPS,
          },
        ],
        closeSteps: DISCARD_SHEET_STEPS,
      },
    ],
  },
  {
    screen: 'FridgeScreen',
    steps: ['navigation.menu', 'navigation.fridge'],
    children: [
      {
        state: 'FridgeScreen/result',
        steps: [
          fillField('fridge.ingredients', ({ language }) =>
            joinCatalogNames(
              getIngredient,
              ['egg', 'chicken-thigh', 'onion', 'tomato', 'rice'],
              language,
            ),
          ),
          'fridge.suggest',
          waitForControl('fridge.addToPlan'),
        ],
      },
    ],
  },
  {
    screen: 'AiPlanScreen',
    steps: ['navigation.ahead', 'aiPlan.title'],
    children: [
      { state: 'AiPlanScreen/result', steps: ['aiPlan.generate', waitForControl('aiPlan.addAll')] },
    ],
    closeSteps: DISCARD_SCREEN_STEPS,
  },
  {
    state: 'ProgressScreen/review',
    steps: ['navigation.progress', 'review.request', waitForControl('review.earlier')],
  },
];

const EMPTY_VIEWS = [
  { state: 'HomeScreen/empty' },
  { screen: 'MealDetailScreen/empty', steps: ['common.slot.dinner'] },
  {
    sheet: 'AddSheet/empty',
    steps: ['addSheet.title'],
    children: [{ sheet: 'AiLimitSheet', steps: ['photos.photo'] }],
  },
  { screen: 'MyMenuScreen/empty', steps: ['navigation.myMenu'] },
  { screen: 'AlbumScreen/empty', steps: ['navigation.menu', 'navigation.album'] },
  { state: 'AheadScreen/empty', steps: ['navigation.ahead'] },
  { screen: 'ShoppingListScreen/empty', steps: ['navigation.shoppingList'] },
  { state: 'DiaryScreen/empty', steps: ['navigation.diary'] },
  { state: 'ProgressScreen/empty', steps: ['navigation.progress'] },
  {
    sheet: 'AddSheet/offline',
    steps: [({ page }) => page.context().setOffline(true), 'common.add'],
  },
];

const PRO_VIEWS = [
  { state: 'ClientsScreen' },
  {
    screen: 'AddClientScreen',
    steps: ['pro.add'],
    children: [{ sheet: 'IssuedCodeSheet', steps: ['links.issue.submit'] }],
  },
  { screen: 'SettingsScreen/pro', steps: ['navigation.settings'] },
  { state: 'ClientScreen/plans', steps: [pressControl(() => 'Mika')] },
  { sheet: 'ClientMealSheet', steps: [pressBoardCell(1, 'lunch')] },
  {
    sheet: 'ClientOptionsSheet',
    steps: ['pro.options'],
    children: [{ sheet: 'EndLinkSheet', steps: ['links.end.action'] }],
  },
  { state: 'ClientScreen/diary', steps: [pressControl('navigation.diary', 'radio')] },
  { state: 'ClientScreen/weight', steps: [pressControl('progress.weight', 'radio')] },
];

const failStorageReads = (page) =>
  page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'dev/sessionToken') throw new Error('The token store is unavailable');
      return getItem.call(this, key);
    };
  });

/**
 * Every screen and sheet of the app, grouped by the account that reaches them. A scenario opens one
 * page, signed in to `createAccount(backend, diaryOptions)` if it has that, and walks its `views`.
 * `preparePage` goes to `openAppPage`. With `hasResponsiveRoutes` a resize changes the route.
 */
export const SCENARIOS = {
  signIn: { views: SIGN_IN_VIEWS },
  onboarding: { createAccount: (backend) => createAccount(backend), views: ONBOARDING_VIEWS },
  dieter: { createAccount: createDemoDieter, views: DIETER_VIEWS },
  ai: {
    createAccount: (backend, diaryOptions) =>
      createDemoDieter(backend, { ...diaryOptions, plans: { planProbability: 0.3 } }),
    views: AI_VIEWS,
  },
  emptyDiary: {
    async createAccount(backend) {
      const account = await createEmptyDieter(backend);
      await spendAiUses(account, FREE_AI_USE_LIMIT);
      return account;
    },
    views: EMPTY_VIEWS,
  },
  pro: { createAccount: createLinkedPro, views: PRO_VIEWS, hasResponsiveRoutes: true },
  newPro: { createAccount: createPro, views: [{ state: 'ClientsScreen/empty' }] },
  serverFailure: {
    createAccount: createEmptyDieter,
    preparePage: (page) => page.route(/\/sync\b/, (route) => route.abort()),
    views: [{ state: 'FirstPullScreen', steps: [waitForControl('common.retry')] }],
  },
  storageFailure: {
    preparePage: failStorageReads,
    views: [{ state: 'ErrorScreen', steps: [waitForControl('common.retry')] }],
  },
};
