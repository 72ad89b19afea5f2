// Input limits shared by the app's forms and the server. Lengths count Unicode code points.
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_REVIEW_LENGTH = 4000;
export const MAX_ITEMS_PER_MEAL = 100;
export const MAX_PHOTOS_PER_MEAL = 100;
export const MAX_PHOTOS_PER_IMPORT = 100;

export const ITEM_KCAL_RANGE = { min: 0, max: 10_000 };
export const QUANTITY_RANGE = { min: 0.01, max: 100 };
export const HEIGHT_CM_RANGE = { min: 100, max: 250 };
export const WEIGHT_KG_RANGE = { min: 25, max: 400 };
export const EXERCISE_MINUTES_RANGE = { min: 1, max: 1440 };
export const AGE_YEARS_RANGE = { min: 18, max: 120 };
export const DATE_RANGE = { min: '1900-01-01', max: '2999-12-31' };

export const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 64_000_000;
export const MAX_CHANGES_PER_PUSH = 500;
export const MAX_CHANGES_PER_PULL = 1000;
export const MAX_CLOCK_SKEW_MS = 5 * 60_000;

export const FREE_AI_USE_LIMIT = 10;
export const PREMIUM_DAILY_AI_USE_LIMIT = 20;
export const MAX_PHOTOS_PER_AI_REQUEST = 6;
export const AI_TIMEOUT_MS = 20_000;
