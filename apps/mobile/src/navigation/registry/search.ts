export const searchScreens = {};
