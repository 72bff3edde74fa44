export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface LocalDatabase extends SecureStorage {
  keys(): Promise<string[]>;
}
