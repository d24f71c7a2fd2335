export const staffingScreens = {};
