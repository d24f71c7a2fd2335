export const placementsScreens = {};
