import type { PickedFile } from './pickers.ts';

/** Store this and never a file's `uri`, since a phone moves the app's folder when it updates the app. */
export interface FilePlace {
  folder: string;
  name: string;
}

/** Files that last until they are removed or the user signs out. Each is there whole or not at all. */
export interface Files {
  write(place: FilePlace, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** A picked file lies in a cache that the system may empty. */
  keep(place: FilePlace, file: PickedFile): Promise<void>;
  open(place: FilePlace): Promise<PickedFile | undefined>;
  share: (place: FilePlace, mimeType: string) => Promise<void>;
  folders(): Promise<string[]>;
  remove(folder: string): Promise<void>;
}
