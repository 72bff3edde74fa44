/** Bytes by a file's id. */
export interface FileStore {
  put(id: string, bytes: Buffer): Promise<void>;
  get(id: string): Promise<Buffer>;
  /** Does nothing when there is no such file. */
  remove(id: string): Promise<void>;
}
