export const workspaceScreens = {};
