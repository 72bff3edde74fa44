import { DECLARED } from '../services/index.ts';

export const MAX_DEVICE_NAME_LENGTH = 60;

/** What an account's deletion waits for: money in flight, and what is paid for and still in use. */
export const DELETION_OBSTACLES = ['payment' as const, ...DECLARED.deletionObstacles];
export type DeletionObstacle = (typeof DELETION_OBSTACLES)[number];

export const DATA_EXPORT_FILE = { name: 'City-Transport-data.zip', contentType: 'application/zip' };
