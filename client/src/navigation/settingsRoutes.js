export const COMMON_SETTINGS_ROUTES = {};
export const DIETER_SETTINGS_ROUTES = {};
