export interface KeyValueStore {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

export interface DeviceStore extends KeyValueStore {
  keys: (prefix: string) => Promise<string[]>;
}

/** `undefined` for a value that is missing or damaged, so that one bad entry never stops the app. */
export function parseStored<Value>(text: string | null): Value | undefined {
  try {
    return text === null ? undefined : (JSON.parse(text) as Value);
  } catch {
    return undefined;
  }
}
