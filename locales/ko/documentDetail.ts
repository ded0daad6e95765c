export const documentDetail = {};
