import { addDays } from '@tsugimeshi/core';
import { TODAY } from '../browser/openAppPage.js';
import { createPhoto } from './accounts.js';
import { choosePhoto, fillField, pressControl, pressFirstButton, waitForControl } from './steps.js';

export const DISCARD_SHEET_STEPS = [
  'common.close',
  waitForControl('common.discard.confirm'),
  'common.discard.confirm',
];
export const DISCARD_SCREEN_STEPS = ['common.back', ...DISCARD_SHEET_STEPS.slice(1)];

/** Returns the step that presses the board's cell of `slot`, `dayOffset` days from today. */
export const pressBoardCell = (dayOffset, slot) =>
  pressControl(
    ({ t, formatDate }) => `${formatDate(addDays(TODAY, dayOffset))}, ${t(`common.slot.${slot}`)}`,
  );

// The browser's stand-in for device authentication is a dialog, which Playwright dismisses by default.
const acceptDeviceLock = ({ page }) => page.once('dialog', (dialog) => dialog.accept());

const HOME_VIEWS = [
  { state: 'HomeScreen' },
  { sheet: 'GuideSheet', steps: ['guide.today'] },
  { screen: 'MealDraftScreen', steps: [pressFirstButton('home.cards')] },
  {
    screen: 'MealDetailScreen',
    steps: ['common.slot.breakfast'],
    children: [
      { sheet: 'ItemEditorSheet', steps: [pressFirstButton('meal.status.eaten')] },
      { sheet: 'PhotoCaptureSheet', steps: ['photos.add'] },
      { sheet: 'RepeatMealSheet', steps: ['myMenu.repeat.title'] },
      { sheet: 'MealTargetSheet', steps: ['meal.move'] },
    ],
  },
  {
    sheet: 'AddSheet',
    steps: ['addSheet.title'],
    children: [
      { sheet: 'PreviousMealSheet', steps: ['addSheet.same'] },
      { sheet: 'DishPickerSheet', steps: ['addSheet.pick'] },
      { sheet: 'RoughEstimateSheet', steps: ['addSheet.rough'] },
    ],
  },
  {
    screen: 'AddPhotosScreen',
    steps: ['addSheet.title', 'photos.photo'],
    children: [
      {
        screen: 'CameraModal',
        steps: ['photos.take', waitForControl('photos.camera.shutter')],
        closeSteps: ['common.cancel'],
      },
      {
        state: 'AddPhotosScreen/chosen',
        steps: [choosePhoto(() => createPhoto('bibimbap')), waitForControl('photos.remove')],
      },
      { sheet: 'ConfirmSheet', steps: ['common.back'] },
    ],
    closeSteps: DISCARD_SCREEN_STEPS,
  },
  {
    screen: 'MyMenuScreen',
    steps: ['navigation.myMenu'],
    children: [
      { sheet: 'DishFormSheet', steps: ['myMenu.create'] },
      {
        screen: 'AvoidTermsScreen',
        steps: ['avoidTerms.title'],
        children: [{ sheet: 'AvoidedDishesSheet', steps: [pressControl(() => 'mushrooms')] }],
      },
    ],
  },
  { sheet: 'SidePanel', steps: ['navigation.menu'] },
  {
    screen: 'AlbumScreen',
    steps: ['navigation.menu', 'navigation.album'],
    children: [
      {
        screen: 'PhotoViewerScreen',
        steps: [pressControl(({ formatDate }) => formatDate(addDays(TODAY, -3), 'full'))],
      },
    ],
  },
  { state: 'HomeScreen/planned', steps: ['home.choose', waitForControl('common.undo')] },
];

const TAB_VIEWS = [
  { state: 'AheadScreen', steps: ['navigation.ahead'] },
  { sheet: 'SlotEditorSheet/planned', steps: [pressBoardCell(1, 'lunch')] },
  {
    sheet: 'SlotEditorSheet/empty',
    steps: [pressBoardCell(0, 'snack')],
    children: [{ sheet: 'EventNoteSheet', steps: ['ahead.event.write'] }],
  },
  { screen: 'ShoppingListScreen', steps: ['navigation.shoppingList'] },
  { screen: 'TreatDayScreen', steps: ['navigation.treatDay'] },

  { state: 'DiaryScreen', steps: ['navigation.diary'] },
  { state: 'DiaryScreen/search', steps: ['diary.search', fillField('diary.search', 'Desk lunch')] },

  { state: 'ProgressScreen', steps: ['navigation.progress'] },
  { sheet: 'WeightSheet/new', steps: ['progress.logWeight'] },
  {
    screen: 'WeightHistoryScreen',
    steps: ['progress.seeAll'],
    children: [{ sheet: 'WeightSheet/saved', steps: [pressControl(() => '%{dayAndWeight}kg')] }],
  },
  {
    screen: 'BodyPhotosScreen/locked',
    steps: ['bodyPhotos.title'],
    children: [
      {
        state: 'BodyPhotosScreen',
        steps: [acceptDeviceLock, 'bodyPhotos.unlock', waitForControl('photos.add')],
      },
    ],
  },
  {
    screen: 'ExerciseScreen',
    steps: ['navigation.exercise'],
    children: [
      { sheet: 'ExercisePickerSheet', steps: ['exercise.add'] },
      { state: 'ExerciseScreen/logged', steps: ['common.previousDay'] },
      {
        sheet: 'ExerciseSheet',
        steps: [pressControl(({ t }) => `%{name} ${t('exercise.minutes')}`)],
      },
    ],
  },
  { screen: 'GoalScreen', steps: ['goal.title'] },
];

const SETTINGS_VIEW = {
  screen: 'SettingsScreen',
  steps: ['navigation.settings'],
  children: [
    { sheet: 'DisplayNameSheet', steps: ['settings.name.edit'] },
    { sheet: 'OptionSheet', steps: ['settings.appearance.title'] },
    { screen: 'RemindersScreen', steps: ['reminders.title'] },
    { sheet: 'SyncStatusSheet', steps: ['sync.title'] },
    {
      screen: 'LinksScreen',
      steps: ['links.title'],
      children: [{ sheet: 'ConsentSheet', steps: ['links.issue.submit'] }],
    },
    {
      screen: 'SubscriptionScreen',
      steps: ['account.subscription'],
      children: [{ sheet: 'PremiumCodeSheet', steps: ['subscription.code.enter'] }],
    },
    {
      screen: 'AccountScreen',
      steps: ['account.export.title'],
      children: [{ sheet: 'DeletionSheet', steps: ['account.delete.action'] }],
    },
    { screen: 'AboutScreen', steps: ['about.title'] },
    { screen: 'PrivacyScreen', steps: ['about.privacy.title'] },
    { sheet: 'SignOutSheet', steps: ['auth.signOut'] },
  ],
};

/** The views of `createDemoDieter` that spend no AI use, starting at Home. */
export const DIETER_VIEWS = [...HOME_VIEWS, ...TAB_VIEWS, SETTINGS_VIEW];
