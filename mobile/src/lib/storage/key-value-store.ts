export interface KeyValueStore {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

export interface DeviceStore extends KeyValueStore {
  keys: (prefix: string) => Promise<string[]>;
}
