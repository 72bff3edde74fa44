import type { PickedFile, Pickers } from '../pickers.ts';

const IMAGES = 'image/*,.heic,.heif';

export const picked = (file: File): PickedFile => ({
  name: file.name,
  uri: URL.createObjectURL(file),
  sizeBytes: file.size,
  appendTo: (form) => form.append('file', file),
});

export const pickers: Pickers = {
  pick: (source, limit) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = source === 'files' ? `${IMAGES},application/pdf` : IMAGES;
      input.multiple = limit > 1;
      if (source === 'camera') input.setAttribute('capture', 'environment');
      for (const event of ['change', 'cancel'])
        input.addEventListener(event, () => resolve(Array.from(input.files ?? [], picked)));
      input.click();
    }),
  recover: async () => [],
  forgetUser() {},
  async shrink({ uri }) {
    const { shrinkPhoto } = await import('./shrink-photo.ts');
    return picked(new File([await shrinkPhoto(uri)], 'photo.jpg'));
  },
};
