import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/**
 * The documents folder holds our files and the local database, and iOS would copy it to iCloud,
 * where signing out cannot reach it. Android's backups are turned off in `app.config.ts`.
 */
export async function keepOutOfBackups(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  // The library puts the scheme back.
  await BlobUtil.ios.excludeFromBackupKey(Paths.document.uri.replace('file://', ''));
}
