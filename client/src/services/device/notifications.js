export const createNotifications = () => ({});
