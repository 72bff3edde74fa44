import { OperatorError } from '../../platform/operator-error.ts';
import type { Settings } from '../../platform/settings.ts';
import { openDirectory } from './directory.ts';
import type { FileStore } from './file-store.ts';
import { connectS3, S3_SETTINGS } from './s3.ts';

export { encrypted } from './encrypted.ts';
export type { FileStore };

export const FILE_STORE_SETTINGS = ['FILES_DIR', ...S3_SETTINGS] as const;

export function connectFileStore(
  settings: Pick<Settings, (typeof FILE_STORE_SETTINGS)[number]>,
): FileStore {
  if (settings.S3_BUCKET_URL) return connectS3(settings);
  if (settings.FILES_DIR) return openDirectory(settings.FILES_DIR);
  throw new OperatorError('Set FILES_DIR to a folder outside the release, or set S3_BUCKET_URL.');
}
