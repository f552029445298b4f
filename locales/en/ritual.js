export const ritual = {};
