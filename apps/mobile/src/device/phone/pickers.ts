import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import type { PickedFile, Pickers } from '../pickers.ts';
import { shrinkPhoto } from './shrink-photo.ts';

export function picked(uri: string, name: string, sizeBytes?: number): PickedFile {
  // React Native streams such a part from disk. Android insists on a type, which the server ignores.
  const part = { uri, name, type: 'application/octet-stream' };
  return { name, uri, sizeBytes, appendTo: (form) => form.append('file', part as unknown as Blob) };
}

const photosOf = ({ assets }: ImagePicker.ImagePickerResult) =>
  (assets ?? []).map(({ uri, fileName, fileSize }) =>
    picked(uri, fileName ?? 'photo.jpg', fileSize),
  );

const PHOTO: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 0.8 };

export const pickers: Pickers = {
  async pick(source, limit) {
    if (source === 'files') {
      const { assets } = await getDocumentAsync({
        type: ['application/pdf', 'image/*'],
        multiple: limit > 1,
      });
      return (assets ?? []).map(({ uri, name, size }) => picked(uri, name, size));
    }
    // The system's photo picker needs no permission.
    if (source === 'gallery') {
      return photosOf(
        await ImagePicker.launchImageLibraryAsync({
          ...PHOTO,
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
        }),
      );
    }
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? photosOf(await ImagePicker.launchCameraAsync(PHOTO)) : 'denied';
  },

  async recover() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? photosOf(result) : [];
  },

  shrink: async ({ uri }) => picked(await shrinkPhoto(uri), 'photo.jpg'),

  forgetUser() {
    for (const entry of Paths.cache.list()) {
      try {
        entry.delete();
      } catch {
        // The system keeps folders of its own there.
      }
    }
  },
};
