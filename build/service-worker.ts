import { generateSW } from 'workbox-build';

/** Lists every file of a web build, so that all of the app starts with no connection. */
export async function addServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.map', 'metadata.json', 'return.*', 'pdfjs/**'],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(v1\/|return\.html|health|metrics|openapi\.json)/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: `${folder}/service-worker.js`,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
