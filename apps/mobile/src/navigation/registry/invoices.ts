export const invoicesScreens = {};
