export const DIETER_LINK_ROUTES = {};
export const PRO_ROUTES = {};
