export const defaultAddress = (): string => window.location.origin;
