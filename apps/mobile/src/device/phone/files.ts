import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FilePlace, Files } from '../files.ts';
import { picked } from './pickers.ts';

const directory = (...names: string[]) => new Directory(Paths.document, 'kept', ...names);
const fileAt = ({ folder, name }: FilePlace) => new File(directory(folder), name);

/** Filled elsewhere and then moved, so that a killed app leaves no half of a file. */
async function put(place: FilePlace, fill: (draft: File) => Promise<void>): Promise<void> {
  const draft = new File(Paths.cache, randomUUID());
  await fill(draft);
  directory(place.folder).create({ intermediates: true, idempotent: true });
  await draft.move(fileAt(place), { overwrite: true });
}

export const files: Files = {
  write: (place, bytes) => put(place, (draft) => draft.write(bytes)),
  keep: (place, { uri }) => put(place, (draft) => new File(uri).copy(draft)),
  async open(place) {
    const file = fileAt(place);
    return file.exists ? picked(file.uri, place.name, file.size) : undefined;
  },
  share: (place, mimeType) => shareAsync(fileAt(place).uri, { mimeType }),
  async folders() {
    const root = directory();
    return root.exists ? root.list().map(({ name }) => name) : [];
  },
  async remove(folder) {
    if (directory(folder).exists) directory(folder).delete();
  },
};
