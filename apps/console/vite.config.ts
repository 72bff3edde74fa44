import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const publicDir = join(import.meta.dirname, '.cache/public');
const pdfjs = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

// pdf.js fetches these by name, so they cannot be bundled.
for (const folder of ['cmaps', 'standard_fonts', 'wasm'])
  await cp(join(pdfjs, folder), join(publicDir, 'pdfjs', folder), { recursive: true });

export default defineConfig({ plugins: [react()], publicDir });
