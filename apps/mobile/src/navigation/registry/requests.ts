export const requestsScreens = {};
