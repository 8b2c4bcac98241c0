export const plans = `select`;
