import { defineConfig } from 'vitest/config';
import { SlowFilesFirst } from './test/support/slow-files-first.ts';
import { WORKERS } from './test/support/workers.ts';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,test,build}/**/*.test.ts'],
    globalSetup: ['test/support/migrate-once.ts'],
    setupFiles: ['test/support/seed-properties.ts'],
    // Loading the server costs more than most files' tests. Each file still has a city of its own.
    isolate: false,
    maxWorkers: WORKERS,
    sequence: { sequencer: SlowFilesFirst },
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
