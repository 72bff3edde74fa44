import { expect, test } from 'vitest';
import { SERVICES } from '../hubs/catalogue.ts';
import { searchServices } from './search-services.ts';

const found = (typed: string) => searchServices(typed).map(({ key }) => key);

test.each([
  ['license', ['renewLicence', 'documents']],
  ['renewal', ['permits', 'renewLicence', 'renewRegistration']],
  ['car test', ['bookVehicleTest', 'vehicleTests']],
  ['street light', ['reportIssue']],
  ['flood', ['reportIssue']],
  ['renew my mulki', ['renewRegistration']],
  ['شحن سالك', ['tollRecharge']],
  ['الغرامات', ['fines']],
  ['كبار السن', ['applyForPermit']],
  ['I want to recharge salik 100', ['tollRecharge']],
  ['arabic language', ['profile']],
  ['delete my account', ['profile']],
  ['حذف الحساب', ['profile']],
  ['passport', []],
])('"%s" finds %j, in either order', (typed, expected) => {
  expect(found(typed)).toEqual(expected);
  expect(found(typed.split(' ').reverse().join(' '))).toEqual(expected);
});

test('a service stays in the list at every letter of its name', () => {
  for (const { key, name } of SERVICES)
    for (const text of Object.values(name))
      for (let length = 0; length <= text.length; length++)
        expect(found(text.slice(0, length)), text.slice(0, length)).toContain(key);
});
