export const status = `select`;
