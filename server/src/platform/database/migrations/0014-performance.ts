export const performance = `select`;
