export const assignments = `select`;
