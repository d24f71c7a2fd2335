export const consoleScreens = {};
