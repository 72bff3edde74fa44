import type { Settings } from '../../platform/settings.ts';
import { openDirectory } from './directory.ts';
import type { FileStore } from './file-store.ts';
import { connectS3 } from './s3.ts';

export { encrypted } from './encrypted.ts';
export type { FileStore };

export const connectFileStore = (settings: Settings): FileStore =>
  settings.S3_BUCKET_URL ? connectS3(settings) : openDirectory(settings.FILES_DIR);
