import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getDefaultConfig, type MetroConfig } from 'expo/metro-config';

export function metroConfigFor(projectRoot: string): MetroConfig {
  const config: MetroConfig = getDefaultConfig(projectRoot);
  // The web build has the app's config inlined, version and all, but Metro does not see it change.
  const cacheVersion = hash('sha1', readFileSync(join(import.meta.dirname, 'app.config.ts')));
  return { ...config, cacheVersion };
}

export default metroConfigFor(import.meta.dirname);
