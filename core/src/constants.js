export const LANGUAGES = ['en', 'ja', 'ko', 'zh-Hans', 'zh-Hant', 'vi'];

export const MAIN_SLOTS = ['breakfast', 'lunch', 'dinner'];
export const SLOTS = [...MAIN_SLOTS, 'snack'];
export const DEFAULT_MEAL_TIMES = { breakfast: '07:00', lunch: '12:00', dinner: '19:00' };

export const DAYS_PER_WEEK = 7;

export const AMOUNT_FACTORS = { small: 0.7, normal: 1, large: 1.3 };
export const AMOUNTS = Object.keys(AMOUNT_FACTORS);
export const DISH_CATEGORIES = ['meal', 'side', 'drink'];

export const SEXES = ['female', 'male', 'other'];
export const ACTIVITY_LEVELS = ['low', 'mid', 'high'];
export const GOALS = ['lose', 'keep'];
export const UNIT_SYSTEMS = ['metric', 'imperial'];
export const ROLES = ['dieter', 'pro'];
