import type { Route } from '@playwright/test';
import { texts as cases } from '../../apps/console/src/features/cases/texts.ts';
import { texts as reports } from '../../apps/console/src/features/reports/texts.ts';
import { commonTexts } from '../../apps/console/src/ui/common-texts.ts';
import { KARAMA, metresNorth, newReporter, newReportOfficer } from '../support/reports.ts';
import { auditTrail } from '../support/staff.ts';
import { createDeskDriver } from './support/desk-driver.ts';
import { expect, test } from './support/fixtures.ts';

test('an officer goes on past the first page of a queue, and past what a colleague holds', async ({
  desk,
  city,
}) => {
  const colleague = await newReportOfficer(city, 'second-officer');
  for (let count = 0; count < 28; count += 7) {
    const reporter = await newReporter(city);
    for (let more = 0; more < 7; more++)
      await reporter.report({ point: metresNorth(KARAMA, (count + more) * 100) });
  }
  const read = (query = {}) =>
    colleague.call('GET /v1/staff/queues/:kind', {
      params: { kind: 'report' },
      query: { view: 'waiting', ...query },
    });
  const { cases: first, nextCursor } = await read();
  const { cases: second } = await read({ cursor: nextCursor });
  for (const queued of [...first.slice(1), second[0]]) await colleague.take(queued);

  await desk.page.clock.install();
  await desk.enter('officer', `/reports/${first.at(-1).id}`);
  await expect(desk.text(desk.format.code(second[0].reference))).toBeVisible();
  await desk.press('j');
  await expect(desk.page).toHaveURL(new RegExp(second[0].id));

  await desk.open(`/reports/${first[0].id}`);
  await expect(desk.button(desk.t(reports).start)).toBeVisible();
  await desk.press('r');
  await expect(desk.role('dialog')).toBeVisible();
  await desk.press('1');
  await desk.press('Enter');
  await expect(desk.page).toHaveURL(new RegExp(second[1].id));

  // Back in the tab or online, the queue is read again, but not the case, which would be audited.
  await expect(desk.role('article', second[1].reference)).toBeVisible();
  await colleague.take(second[1]);
  const trail = await auditTrail(city, second[1].reference);
  await desk.returnToTab();
  await desk.reconnect();
  const theirs = desk.t(cases).withColleague(colleague.name);
  await expect(desk.page.locator('main a[aria-current]')).toContainText(theirs);
  expect(await auditTrail(city, second[1].reference)).toEqual(trail);

  // Taking a case does not read the one that was just left.
  const { length: looks } = await auditTrail(city, first[3].reference);
  await desk.page.locator(`section a[href$="${first[3].id}"]`).first().click();
  await desk.role('article', first[3].reference).waitFor();
  await desk.press('j');
  await desk.role('article', first[4].reference).waitFor();
  await desk.press('t');
  await expect(desk.role('article')).toContainText(desk.t(cases).withYou);
  expect(await auditTrail(city, first[3].reference)).toHaveLength(looks + 1);

  // Pressing a row starts its reading ahead of the page, which must not read it a second time.
  const { id, reference } = first[1];
  const earlier = await auditTrail(city, reference);
  const reading = Promise.withResolvers<Route>();
  await desk.page.route(`**/v1/staff/reports/${id}`, reading.resolve, { times: 1 });
  await desk.page.locator(`section a[href$="${id}"]`).first().click();
  await expect(desk.role('progressbar')).toBeVisible();
  await (await reading.promise).continue();
  await expect(desk.role('article', reference)).toBeVisible();
  expect(await auditTrail(city, reference)).toHaveLength(earlier.length + 1);

  // Nor is it shown from memory on coming straight back. This time the read fails, until reconnecting.
  await desk.page.clock.fastForward(1000);
  await desk.page.route(`**/v1/staff/reports/${id}`, (route) => route.abort(), { times: 1 });
  await desk.press('j');
  await desk.role('article', first[2].reference).waitFor();
  await desk.press('k');
  await expect(desk.text(desk.t(commonTexts).notLoaded)).toBeVisible();
  await desk.reconnect();
  await expect(desk.role('article', reference)).toBeVisible();

  // Someone else signs in from another tab, and sees the case only by an audited reading of their own.
  const browser = desk.page.context();
  await browser.clearCookies();
  await createDeskDriver(await browser.newPage(), city, desk.locale).enter('supervisor');
  await desk.returnToTab();
  await expect.poll(() => auditTrail(city, reference)).toHaveLength(earlier.length + 3);
  await expect(desk.role('article', reference)).toBeVisible();
});
