import { v5 } from 'uuid';

const NAMESPACE = '6f1f6d0e-52a4-4c57-9a55-0b7a1c1e7b11';

/** The same id for the same parts, on the phone and on the server. */
export const derivedId = (...parts: (string | number)[]): string => v5(parts.join('/'), NAMESPACE);
