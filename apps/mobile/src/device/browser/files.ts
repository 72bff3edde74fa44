import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { FilePlace, Files } from '../files.ts';
import { picked } from './pickers.ts';

const store = createStore('city-transport-files', 'files');

const places = () => keys<[folder: string, name: string]>(store);
const put = ({ folder, name }: FilePlace, content: BlobPart) => set([folder, name], content, store);

async function read({ folder, name }: FilePlace, type?: string) {
  const content = await get<BlobPart>([folder, name], store);
  return content ? new File([content], name, { type }) : undefined;
}

function download(file: File): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: file.name,
  }).click();
}

export const files: Files = {
  write: put,
  keep: async (place, { uri }) => put(place, await (await fetch(uri)).arrayBuffer()),
  open: (place) => read(place).then((file) => file && picked(file)),
  async share(place, mimeType) {
    const file = await read(place, mimeType);
    if (!file) throw new Error(`${place.name} is not stored`);
    // Most desktop browsers have no share sheet.
    if (!navigator.canShare?.({ files: [file] })) return download(file);
    await navigator.share({ files: [file] }).catch(({ name }: DOMException) => {
      if (name !== 'AbortError') download(file);
    });
  },
  folders: async () => [...new Set((await places()).map(([folder]) => folder))],
  async remove(removed) {
    const inside = (await places()).filter(([folder]) => folder === removed);
    await delMany(inside, store);
  },
};
