import { AUDIT_ACTION_NAMES, FEE_SETTINGS, STAFF_ROLE_NAMES } from '@city/domain';
import { texts as audit } from '../../apps/console/src/features/audit/texts.ts';
import { texts as fees } from '../../apps/console/src/features/fees/texts.ts';
import { texts } from '../../apps/console/src/features/staff/texts.ts';
import { commonTexts } from '../../apps/console/src/ui/common-texts.ts';
import { signInAsStaff } from '../support/staff.ts';
import { createDeskDriver } from './support/desk-driver.ts';
import { expect, test } from './support/fixtures.ts';

test(
  'an administrator adds a colleague, changes a fee and finds both in the audit log',
  { tag: '@bilingual' },
  async ({ desk, city }) => {
    const [t, common] = [desk.t(texts), desk.t(commonTexts)];
    await desk.enter('new-colleague');
    await expect(desk.role('alert')).toHaveText(t.notStaff);
    await desk.inspect('console-sign-in');

    await desk.enter('administrator', '/staff');
    await desk.button(t.add).click();
    await desk.field(t.email).fill('new-colleague@authority.example');
    await desk.inspect('console-add-staff');
    await desk.press('Enter');
    const inspector = desk.role(
      'checkbox',
      `new-colleague@authority.example: ${desk.t(STAFF_ROLE_NAMES.inspector)}`,
    );
    await inspector.click();
    await desk.button(t.grant).click();
    await expect(inspector).toBeChecked();
    await desk.inspect('console-staff');

    // A question stays about the same person when a colleague's change moves the rows.
    const colleague = await signInAsStaff(city, 'supervisor');
    await desk
      .role('row', /new-colleague/)
      .getByText(common.remove)
      .click();
    await colleague.call('POST /v1/staff/members', {
      body: { email: 'aaa@authority.example', roles: ['inspector'] },
    });
    await desk.returnToTab();
    await expect(desk.page.getByText('aaa@authority.example').first()).toBeAttached();
    await expect(desk.role('dialog', 'new-colleague@authority.example')).toBeVisible();
    await desk.button(common.cancel).click();

    await desk.role('link', desk.t(fees).fees).click();
    const fee = desk.page.getByLabel(desk.t(FEE_SETTINGS.residentPermitFeeFils.name));
    await fee.fill('1.005');
    await desk.press('Enter');
    await expect(desk.text(common.between('0.00', '100000.00'))).toBeVisible();
    await desk.inspect('console-fees');
    await fee.fill('١٬٢٥٠٫٥');
    await expect(desk.text(desk.format.money(125_050))).toBeVisible();
    await colleague.call('PATCH /v1/staff/fees', { body: { kioskLicenceFeeFils: 77_700 } });
    await desk.returnToTab();
    await expect(desk.page.getByLabel(desk.t(FEE_SETTINGS.kioskLicenceFeeFils.name))).toHaveValue(
      '777.00',
    );
    await expect(fee).toBeFocused();
    await colleague.call('PATCH /v1/staff/fees', { body: { residentPermitFeeFils: 90_000 } });
    await desk.press('Enter');
    await desk.button(common.goOnFromTheirs).click();
    const release = await desk.hold(/isDryRun=false/, () => desk.button(common.save).click());
    await expect(fee).toBeDisabled();
    await release();
    await expect(fee).toHaveValue('1250.50');

    await desk.role('link', desk.t(audit).auditLog).click();
    await expect(desk.role('row').nth(1)).toContainText(desk.format.money(125_050));
    await desk.inspect('console-audit');
    await desk.role('searchbox').fill('new-colleague@authority.example');
    await expect(desk.role('row')).toHaveCount(3);
    await expect(desk.role('row').nth(1)).toContainText(desk.t(AUDIT_ACTION_NAMES.rolesChanged));

    await desk.page.setViewportSize({ width: 390, height: 844 });
    await expect(desk.text(`+ ${desk.t(STAFF_ROLE_NAMES.inspector)}`)).toBeInViewport({ ratio: 1 });

    await desk.button(common.sections).click();
    await desk.page.route('**/sign-out', (route) => route.abort(), { times: 1 });
    await desk.button(common.signOut).click();
    await expect(desk.role('alert')).toHaveText(t.stillSignedIn);
    const countDrafts = () => desk.page.evaluate(() => sessionStorage.length);
    expect(await countDrafts()).toBeGreaterThan(0);
    await desk.loseReply('**/sign-out');
    await desk.button(common.signOut).click();
    await expect(desk.role('link', t.signIn)).toBeVisible();
    await expect.poll(countDrafts).toBe(0);
  },
);

test('every section of the menu meets WCAG, and needs no sideways scrolling at 400% zoom', async ({
  desk,
}) => {
  await desk.enter('supervisor');
  await desk.page.setViewportSize({ width: 320, height: 480 });
  const links = desk.role('navigation').locator('a');
  await expect(links).not.toHaveCount(0);
  for (const link of await links.all()) {
    await desk.button(desk.t(commonTexts).sections).click();
    await link.click();
    await expect(link).toHaveAttribute('aria-current');
    const name = `console-narrow-${(await link.getAttribute('href')).slice(1)}`;
    await desk.inspect(name);
    expect(await desk.role('main').evaluate((main) => main.scrollWidth), name).toBe(320);
  }
});

// With a page of its own, since the `desk` fixture fails a test in which an error is logged.
test('a page that crashes says so, leaves the menu working, and starts again @bilingual', async ({
  city,
  page,
}, { project }) => {
  const desk = createDeskDriver(page, city, project.name);
  const common = desk.t(commonTexts);
  await page.setViewportSize({ width: 1440, height: 800 });
  await page.route('**/v1/staff/members', (route) => route.fulfill({ json: [null] }));
  await desk.enter('administrator', '/staff');
  await expect(desk.role('alert')).toContainText(common.crashed);
  await desk.inspect('console-crash');

  await page.route('**/fees', (route) => route.fulfill({ status: 503 }));
  await desk.role('link', desk.t(fees).fees).click();
  await expect(desk.role('alert')).toContainText(common.notLoaded);
  await desk.inspect('console-not-loaded');
  await page.unroute('**/fees');
  await desk.button(common.tryAgain).click();
  await expect(desk.button(common.save)).toBeVisible();
  await page.goBack();
  await expect(desk.role('alert')).toContainText(common.crashed);
  await page.unrouteAll({ behavior: 'wait' });
  await desk.role('link', common.startAgain).click();
  await expect(desk.role('table')).toBeVisible();
});
