import { join } from 'node:path';
import { getDefaultConfig, type MetroConfig } from 'expo/metro-config';

export function metroConfigFor(projectRoot: string): MetroConfig {
  const config: MetroConfig = getDefaultConfig(projectRoot);
  const transformer = {
    ...config.transformer,
    minifierPath: join(import.meta.dirname, 'minify.ts'),
    // Metro's one optimisation for small files takes the commonest letters away from the minifier.
    optimizationSizeLimit: 0,
  };
  return { ...config, transformer };
}

export default metroConfigFor(import.meta.dirname);
