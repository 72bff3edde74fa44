import { isAction } from '@city/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { understand } from './understand.ts';

const offered = (...args: Parameters<typeof understand>) =>
  understand(...args).actions.map(({ name, params }) => [name, ...Object.values(params)].join(' '));

// Model-written and model-labelled.
test.each([
  ['anywhere to park around the marina?', 'parking.map'],
  ['parking at 318 a for one and a half hours', 'parking.start 318A 90'],
  ['وقفت في Z٢١٤، ادفع لي ساعة ونصف', 'parking.start Z214 90'],
  ['park in 112b, not 112a, 1h30', 'parking.start 112B 90'],
  ['park 45 minutes', 'parking.start 60'],
  ['park for forty five minutes', 'parking.start 60'],
  ['park for three quarters of an hour', 'parking.start 60'],
  ['extend 1 hour, only 10 minutes left', 'parking.extend 60'],
  ['park 1h15', 'parking.start 90'],
  ['park 2 hours for 10 dirhams', 'parking.start 120'],
  ['park 2h 10 aed', 'parking.start 120'],
  ['park 2 hours 5 pm', 'parking.start 120'],
  ['park 2 hours for 20', 'parking.start 120'],
  ['ادفع الموقف ساعتين بعشرة', 'parking.start 120'],
  ['park for an hour ten', 'parking.start 90'],
  ['extend two hours and five, please', 'parking.extend 150'],
  ['ادفع الموقف ساعة وعشرة', 'parking.start 90'],
  ['extend my parking, not a quarter of an hour', 'parking.extend'],
  ['ادفع الموقف ساعة وربع', 'parking.start 90'],
  ['مدد الموقف ربع ساعة', 'parking.extend 30'],
  ['مدد الموقف خمسة وأربعين دقيقة', 'parking.extend 60'],
  ['مددلي الموقف ساعتين', 'parking.extend 120'],
  ['extend by 2 hours, no, 1 hour', 'parking.extend 60'],
  ['How long is left on my parking?', 'parking.session'],
  ['كم بقي من وقت الوقوف؟', 'parking.session'],
  ['papers for a POD permit', 'permit.apply determination'],
  ['كم رسوم تصريح السكان؟', 'permit.apply resident'],
  ['تصريحي انرفض ولا انقبل', 'permit.list'],
  ['أريد تجديد الرُّخصة', 'licence.renew'],
  ['اريد تجديد الرخصه', 'licence.renew'],
  ['متى تنتهي رخصتي؟', 'licence.renew'],
  ['renwe drivers liscense', 'licence.renew'],
  ['3ayez agadded el ro5sa', 'licence.renew'],
  ['my camry needs passing', 'test.book'],
  ['ميعاد الفحص بتاعي امتى', 'test.list'],
  ['mulkia copy', 'documents registration'],
  ['وين ألاقي بوابات سالك', 'locations tollGate'],
  ['اشحن نول بمية وخمسين', 'fareCard.recharge 150'],
  ['top up two hundred and fifty, not nol, Salik', 'toll.recharge 250'],
  ['اشحن سالك بمئة درهم', 'toll.recharge 100'],
  ['recharge salik 55', 'toll.recharge'],
  ['hook up my bus card', 'account.link fareCard'],
  ['my Salik balance', 'accounts'],
  ['الإشارة عند الدوار خربانة', 'report.new issue'],
  ['a van is double parked outside', 'report.new violation'],
  ['what happened to my report?', 'report.list'],
  ['كم صرفت هالشهر', 'history'],
  ['register another plate', 'vehicle.add'],
  ['sign me out', 'settings'],
])('"%s" opens %s', (message, expected) => {
  expect(offered(message)).toEqual([expected]);
});

test.each([
  'renew my passport',
  'my trade licence expired',
  'اشحن رصيد الموبايل',
  'no need to extend the parking',
  'مش عايز اشحن نول',
  'who won the match',
])('"%s" opens nothing', (message) => {
  expect(offered(message)).toEqual([]);
});

test('a bare verb gets the likely services', () => {
  expect(offered('recharge 50')).toEqual(['fareCard.recharge 50', 'toll.recharge 50']);
});

test.each([
  ['recharge Salik', '100', ['toll.recharge 100']],
  ['recharge 50', 'nol', ['fareCard.recharge 50']],
  ['مدد الموقف', 'نص ساعة', ['parking.extend 30']],
  ['recharge Salik', 'thanks', []],
  ['recharge Salik', 'my documents', ['documents']],
])('after "%s", "%s" gives %j', (previous, message, expected) => {
  expect(offered(message, previous)).toEqual(expected);
});

test('whatever is typed, it offers only actions that the app accepts', async () => {
  const word = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.double().map(String),
    fc.nat(999).map(String),
    fc.constantFrom('park', 'salik', 'hour', 'half', 'not', 'اشحن', 'z', 'constructor'),
  );
  await fc.assert(
    fc.property(fc.array(word), (words) => {
      expect(understand(words.join(' ')).actions.filter((action) => !isAction(action))).toEqual([]);
    }),
  );
});
