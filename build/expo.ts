import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { addServiceWorker } from './service-worker.ts';

/** Expo otherwise waits for its online services. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Scripts that libraries load into workers by address, so that Metro cannot bundle them. */
const WORKER_SCRIPTS = [
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'maplibre-gl/dist/maplibre-gl-shared.mjs',
  'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
];

/** What pdf.js fetches to draw a scan, or a font that a PDF leaves out. */
const PDF_RESOURCES = ['cmaps', 'standard_fonts', 'wasm'];

/** Expo refuses a linked `public/`, so each of the two Expo projects gets a copy. */
export async function preparePublicFolder(project: string): Promise<void> {
  const folder = join(project, 'public');
  await cp('apps/mobile/static', folder, { recursive: true });
  for (const script of WORKER_SCRIPTS) {
    await cp(new URL(import.meta.resolve(script)), join(folder, 'workers', basename(script)));
  }
  for (const name of PDF_RESOURCES) {
    const source = new URL(name, import.meta.resolve('pdfjs-dist/package.json'));
    await cp(source, join(folder, 'pdfjs', name), { recursive: true });
  }
}

/** The project's folder chooses the entry: `apps/mobile` for production, `dev/mobile` otherwise. */
export async function exportApp(project: string, output: string, flags: string[]): Promise<void> {
  await preparePublicFolder(project);
  const expo = spawn('npx', ['expo', 'export', '--output-dir', resolve(output), ...flags], {
    cwd: project,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [code] = (await once(expo, 'exit')) as [number];
  if (code !== 0) throw new Error(`expo export failed in ${project}`);
  if (flags.includes('web')) await addServiceWorker(output);
}
