import { expect, test } from 'vitest';
import { cityForFile, createApiClient } from '../../../../../test/support/index.ts';
import { signInAsStaff } from '../../../../../test/support/staff.ts';

const city = await cityForFile();
const { call } = await signInAsStaff(city, 'administrator');

test('a changed fee is public at once, and only what really changed is audited', async () => {
  const before = await call('GET /v1/fees');
  await call('PATCH /v1/staff/fees', {
    body: { residentPermitFeeFils: 35_050, seniorPermitTermMonths: 60 },
  });
  expect(await createApiClient(city.apiUrl)('GET /v1/fees')).toEqual({
    ...before,
    residentPermitFeeFils: 35_050,
  });

  const { entries } = await call('GET /v1/staff/audit', { query: { action: 'feeChanged' } });
  expect(entries.map(({ details }) => details.en)).toEqual([
    'Resident permit fee: AED\u00A0350.50 (was AED\u00A0300.00)',
  ]);
});

test.each([
  { residentPermitFeeFils: -1 },
  { seniorPermitTermMonths: 0 },
  { seniorPermitFeeFils: 100 },
])('%j is refused', async (body) => {
  await expect(call('PATCH /v1/staff/fees', { body })).rejects.toMatchObject({ status: 400 });
});
