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
  ['how much did I pay for my permit?', 'history'],
  ['what have I spent on fines', 'history'],
  ['how much did my car test cost', 'history'],
  ['كم دفعت لتجديد الرخصة', 'history'],
  ['دفعت كام في التصريح', 'history'],
  ['how much did I top up nol', 'history'],
  ['I paid for parking, how much to extend', 'parking.extend'],
  ['how much was paid for my permit', 'history'],
  ['how many hours did I pay for', 'parking.session'],
  ['how much does paid parking cost in Z214', 'parking.start Z214'],
  ['how much is paid parking in Z214 for 2 hours', 'parking.start Z214 120'],
  ['how much is paid parking in Z214', 'parking.start Z214'],
  ['كم سعر ساعتين في Z214 في أوقات الدفع', 'parking.start Z214 120'],
  ['is it paid in Z214 for the next 2 hours', 'parking.map'],
  ['how much did I pay for 2 hours', 'history'],
  ['what did I pay for the extra hour', 'history'],
  ['how much did I pay in zone Z214', 'history'],
  ['كم دفعت للتمديد', 'history'],
  ['كم دفعت ساعة', 'parking.session'],
  ['how much did I pay, extend by an hour', 'parking.extend 60'],
  ['how much do I pay for a permit', 'permit.apply'],
  ['I paid my fine, how much do I still owe', 'fines'],
  ['كم الخصم على المخالفات', 'fines'],
  ['register another plate', 'vehicle.add'],
  ['sign me out', 'settings'],
  ['I want to leave my car here for an hour', 'parking.start 60'],
  ['أريد إيقاف سيارتي لمدة ساعة', 'parking.start 60'],
  ['pay for parking before I get a fine', 'parking.start'],
  ['is parking free today', 'parking.map'],
  ['how long do I have left', 'parking.session'],
  ['I paid for 318C but I am in 318D', 'parking.correct'],
  ['دفعت الموقف على السيارة الغلط', 'parking.correct'],
  ['do I have any fines', 'fines'],
  ['pay my parking fine', 'fines'],
  ['خالفوني وانا دافع', 'fines'],
  ['pay my fines so I can renew my registration', 'fines'],
  ['I paid my fines, now renew the registration', 'registration.renew'],
  ['تجدبد الملكية', 'registration.renew'],
  ['I want to talk to a person', 'help'],
  ['Salik charged me 100 twice', 'help'],
  ['شحنت سالك وما وصل الرصيد', 'help'],
  ['turn 500 points into nol credit', 'rewards'],
  ['change the car on my permit', 'permit.list'],
  ['park in 332x 2 hours', 'parking.start 332X 120'],
  ['اركن ساعتين إلا نص', 'parking.start 90'],
  ['my salik ran out of money', 'toll.recharge'],
  ['خلصت الفلوس من كرت نول', 'fareCard.recharge'],
  ['I just arrived and need a ticket', 'parking.start'],
  ['توني واصل وابا تذكره ساعه', 'parking.start 60'],
  ['will I get a refund if I stop parking', 'parking.session'],
  ['my car needs its test before renewal', 'test.book'],
  ['do I need a test to renew my registration', 'registration.renew'],
  ['my dad is 67, can he park free', 'permit.apply senior'],
  ['عمري ٦٥ سنه ابي تصريح', 'permit.apply senior'],
  ['I am 45, can I get a permit', 'permit.apply'],
  ['police stopped me and my licence is at home', 'documents licence'],
  ['نسيت الرخصه بالبيت', 'documents licence'],
])('"%s" opens %s', (message, expected) => {
  expect(offered(message)).toEqual([expected]);
});

test.each([
  {
    expected: 'toll.recharge 100',
    requests: ['add 100 to salik', 'salik 100 please'],
    facts: ['I only have 20 left', 'balance is 20', 'last top up was 50', '50 is too little'],
  },
  {
    expected: 'toll.recharge 100',
    requests: ['اشحن سالك ١٠٠', 'حط مية في سالك'],
    facts: ['رصيدي ٢٠', 'فاضل عشرين', 'شحنت ٥٠ امس', '٥٠ ما تكفي'],
  },
  {
    expected: 'parking.extend 60',
    requests: ['extend parking by 60 minutes'],
    facts: ['I have 30 minutes left', 'I paid for 2 hours', 'it ends in 20 minutes'],
  },
  {
    expected: 'parking.extend 60',
    requests: ['مدد ساعة', 'بدي كمان ساعة'],
    facts: ['باقي نص ساعة', 'دفعت ساعتين', 'صارلي ساعتين'],
  },
])('a number that is only told of never displaces $expected', ({ expected, requests, facts }) => {
  const messages = requests.flatMap((request) =>
    facts.flatMap((fact) =>
      [' ', ', '].flatMap((gap) => [request + gap + fact, fact + gap + request]),
    ),
  );
  for (const message of messages) expect(offered(message), message).toEqual([expected]);
});

test.each([
  ['recharge salik 50 or 100', ['toll.recharge 50', 'toll.recharge 100']],
  ['park for 2 or 3 hours', ['parking.start 120', 'parking.start 180']],
  ['top up nol 50 and salik 100', ['fareCard.recharge 50', 'toll.recharge 100']],
])('"%s" asks which of %j', (message, expected) => {
  expect(offered(message)).toEqual(expected);
});

test.each([
  ['extend it', 'parking.extend'],
  ['when does it end', 'parking.session'],
  ['how much so far', 'parking.session'],
  ['I left', 'parking.session'],
])('"%s" is about parking only while some is running', (message, expected) => {
  expect(offered(message, undefined, ['parkingRunning'])).toEqual([expected]);
  expect(offered(message)).not.toEqual([expected]);
});

test.each([
  ['top up salik, I have 20 left', 'toll.recharge'],
  ['اشحن سالك رصيدي ٢٠', 'toll.recharge'],
  ['recharge salik 1000, I have 20', 'toll.recharge'],
  ['top up salik to 100', 'toll.recharge'],
  ['add 25 to nol', 'fareCard.recharge'],
  ['add half of 100 to salik', 'toll.recharge'],
  ['add 2x50 to salik', 'toll.recharge'],
  ['add double 50 to salik', 'toll.recharge'],
  ['add 20% of 500 to salik', 'toll.recharge'],
  ['اشحن سالك ميه الا عشرين', 'toll.recharge'],
  ['I parked for 2 hours, need to extend', 'parking.extend'],
  ['park for a few hours, please pay', 'parking.start'],
  ['اركن من الساعة ٢ للساعة ٤', 'parking.start'],
])('"%s" opens %s with no size filled in', (message, expected) => {
  expect(offered(message)).toEqual([expected]);
});

test.each([
  'renew my passport',
  'my trade licence expired',
  'اشحن رصيد الموبايل',
  'no need to extend the parking',
  'مش عايز اشحن نول',
  'who won the match',
  'increase the light in the room',
  'can you confirm it',
  'I am fine thanks',
  'send the documents to HR',
])('"%s" opens nothing', (message) => {
  expect(offered(message)).toEqual([]);
});

test('a bare verb gets the likely services', () => {
  expect(offered('recharge 50')).toEqual(['fareCard.recharge 50', 'toll.recharge 50']);
});

test.each([
  ['recharge Salik', '100', ['toll.recharge 100']],
  ['recharge Salik 50 or 100', '100', ['toll.recharge 100']],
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
