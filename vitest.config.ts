import { configDefaults, defineConfig } from 'vitest/config';
import { SlowFilesFirst } from './test/support/slow-files-first.ts';
import { RUNS_SWEEPS } from './test/support/sweeps.ts';
import { WORKERS } from './test/support/workers.ts';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,test,build}/**/*.test.ts'],
    exclude: [...configDefaults.exclude, ...(RUNS_SWEEPS ? [] : ['**/*.sweep.test.ts'])],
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
