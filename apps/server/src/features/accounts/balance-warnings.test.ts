import { addDays, dubaiDate, MINUTE_MS, msBetween, startOfDubaiDay } from '@city/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { linkToll } from '../../../../../test/support/account-holders.ts';
import { cityForFile, newNumber, signIn } from '../../../../../test/support/index.ts';
import { registerPhone } from '../../../../../test/support/phones.ts';

const city = await cityForFile();
const { availability, tollOperator } = city.standIns;
const CHECK_MINUTES = 6 * 60;

async function newHolder(number = newNumber(8)) {
  const user = await signIn(city);
  return {
    ...user,
    number,
    recharge: await linkToll(user, number),
    async haveBalance(fils: number) {
      await tollOperator.balances.add(number, fils - tollOperator.balances.of(number));
      await city.pass(CHECK_MINUTES);
    },
    warnings: async () =>
      (await user.call('GET /v1/notifications')).notifications
        .filter(({ link }) => link.includes('/recharge'))
        .map(({ text, link }) => ({ ...text.en, link }))
        .reverse(),
  };
}

const LOW = { title: 'Your Salik balance is low', link: '/accounts/toll/recharge?amount=50' };

test('everyone who linked an account hears once of each fall, without opening the app', async () => {
  const holder = await newHolder();
  const spouse = await newHolder(holder.number);
  for (const fils of [2400, 2200, 400, -800, -1400, 3600, -6000]) await holder.haveBalance(fils);

  expect(await holder.warnings()).toMatchObject([
    LOW,
    {
      title: 'Your Salik balance is below zero',
      body: expect.stringMatching(/8.00.*five working days/),
    },
    { link: '/accounts/toll/recharge?amount=90' },
  ]);
  expect(await spouse.warnings()).toEqual(await holder.warnings());
});

test('a check that meets an outage is made again within the hour', async () => {
  const holder = await newHolder();
  availability.set('toll', 'down');
  await holder.haveBalance(1000);
  expect(await holder.warnings()).toEqual([]);
  availability.reset();
  await city.pass(60);
  expect(await holder.warnings()).toMatchObject([LOW]);
});

test('a fall at night waits for the morning, and is not sent to someone who has recharged by then', async () => {
  const midnight = startOfDubaiDay(addDays(dubaiDate(city.clock.now()), 1));
  await city.pass(msBetween(city.clock.now(), midnight) / MINUTE_MS);
  const [sleeper, earlyRiser] = [await newHolder(), await newHolder()];
  const phones = [await registerPhone(city, sleeper), await registerPhone(city, earlyRiser)];
  await tollOperator.balances.add(earlyRiser.number, -3000);
  await sleeper.haveBalance(1000);
  await earlyRiser.buy(earlyRiser.recharge);
  await city.pass(1);
  expect(phones[0]()).toEqual([]);

  await city.pass(120);
  expect(phones.map((pushes) => pushes().map(({ title }) => title))).toEqual([
    [LOW.title],
    ['Salik recharge confirmed'],
  ]);
});

test('a round asks about 50 accounts, however many are due', async () => {
  const { profile } = await newHolder();
  await sql`
    with crowd as (
      insert into users (uae_pass_uuid, account_level, name, first_name, last_name_en, locale, created_at)
      select gen_random_uuid(), 'basic', name, first_name, last_name_en, locale, created_at
      from users, generate_series(1, 120) where id = ${profile.id} returning id)
    insert into linked_accounts (user_id, kind, number, balance_fils, balance_read_at, linked_at)
    select id, 'toll', 70000000 + row_number() over (), 4000, 'epoch', 'epoch' from crowd`.execute(
    city.db,
  );

  await city.pass(1);
  const unread = city.db
    .selectFrom('linked_accounts')
    .select('id')
    .where('balance_read_at', '=', new Date(0));
  expect(await unread.execute()).toHaveLength(70);
});
