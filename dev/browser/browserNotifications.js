export const createBrowserNotifications = () => ({});
