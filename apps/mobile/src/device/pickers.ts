export type FileSource = 'camera' | 'gallery' | 'files';

export interface PickedFile {
  name: string;
  /** Where an image or a viewer can read it. */
  uri: string;
  sizeBytes?: number;
  /** Adds the file to a request, in the form that this platform's networking takes. */
  appendTo: (form: FormData) => void;
}

export interface Pickers {
  /** No files when the user backs out. Call it during the tap, or a browser ignores it. */
  pick(source: FileSource, limit: number): Promise<PickedFile[] | 'denied'>;
  /** What was taken while the system had killed the app, as Android does behind its camera. */
  recover(): Promise<PickedFile[]>;
  /** A copy that is small enough for a weak signal. Rejects what the platform cannot decode. */
  shrink(photo: PickedFile): Promise<PickedFile>;
  /** Removes the copies that picking left behind, which may show an Emirates ID. */
  forgetUser: () => void;
}
