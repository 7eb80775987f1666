export const studySets = {};
