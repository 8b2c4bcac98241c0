export const media = `select`;
