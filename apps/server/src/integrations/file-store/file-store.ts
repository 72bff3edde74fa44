/** Bytes by a file's id. */
export interface FileStore {
  /** Replaces a file whole or not at all. */
  put(id: string, bytes: Buffer): Promise<void>;
  /** Undefined when there is no such file. A store that cannot be read rejects. */
  get(id: string): Promise<Buffer | undefined>;
  /** Does nothing when there is no such file. */
  remove(id: string): Promise<void>;
}
