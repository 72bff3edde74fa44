import { cp, readFile, writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { addServiceWorker } from '../../build/service-worker.ts';
import { startCity } from '../support/start-city.ts';
import { WEB_APP_DIR } from './support/export-app.ts';

test.use({ serviceWorkers: 'allow' });

test('the web app picks up a new release by itself, and leaves the server’s pages to the server', async ({
  page,
  context,
}, testInfo) => {
  const folder = testInfo.outputPath('web');
  await cp(WEB_APP_DIR, folder, { recursive: true });
  const city = await startCity({ settings: { WEB_APP_DIR: folder } });
  try {
    await page.goto(city.apiUrl);
    await page.evaluate(() => navigator.serviceWorker.ready);
    for (const path of ['/v1/zones', '/return.html'])
      expect((await page.goto(city.apiUrl + path)).fromServiceWorker()).toBe(false);

    const html = await readFile(`${folder}/index.html`, 'utf8');
    await writeFile(`${folder}/index.html`, html.replace('<body', '<body data-release="next"'));
    await addServiceWorker(folder);

    const opened = await page.goto(city.apiUrl, { waitUntil: 'commit' });
    expect(opened.fromServiceWorker()).toBe(true);
    await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  } finally {
    await context.close();
    await city.stop();
  }
});
