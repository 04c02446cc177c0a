export const businessPage = {};
