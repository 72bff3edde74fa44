import { addMinutes } from '@city/domain';
import { describe, expect, test } from 'vitest';
import {
  cityForFile,
  newDriver,
  runAdmin,
  RETURN_URL,
  signIn,
} from '../../../../../test/support/index.ts';
import { registerPhone } from '../../../../../test/support/phones.ts';
import { notify } from './notify.ts';

const city = await cityForFile();
const { availability, mail } = city.standIns;

const message = (user, title = 'Hello', changes = {}) => ({
  userId: user.profile.id,
  now: city.clock.now(),
  link: '/profile',
  text: { en: { title, body: 'Body' }, ar: { title: 'مرحبًا', body: '<b>نص</b>' } },
  ...changes,
});
const tell = async (...args: Parameters<typeof message>) => {
  await notify(city.db, message(...args));
  await city.pass(0.1);
};
const inbox = async (user) => (await user.call('GET /v1/notifications')).notifications;
const mailTo = (address: string) => mail.messages().filter(({ to }) => to === address);
const confirm = (user, code: string) =>
  user.call('POST /v1/notifications/email/confirm', { body: { code } });
const requestCode = async (user, address: string) => {
  await user.call('POST /v1/notifications/email', { body: { address } });
  return /\d{6}/.exec(mail.messages().at(-1)!.text)![0];
};

describe('the inbox', () => {
  test('holds only the user’s own, newest first, and marks read as far as was seen', async () => {
    const [user, stranger] = [await signIn(city), await signIn(city)];
    for (const title of ['First', 'Second', 'Third']) await tell(user, title);
    const body = { throughId: (await inbox(user))[1].id };
    await stranger.call('POST /v1/notifications/read', { body });
    expect((await inbox(user)).filter(({ isRead }) => !isRead)).toHaveLength(3);

    await user.call('POST /v1/notifications/read', { body });
    expect((await inbox(user)).map(({ text, isRead }) => `${text.en.title} ${isRead}`)).toEqual([
      'Third false',
      'Second true',
      'First true',
    ]);
    expect(await inbox(stranger)).toEqual([]);

    expect((await user.call('GET /v1/dashboard')).hasUnread).toBe(true);
    const throughId = (await inbox(user))[0].id;
    await user.call('POST /v1/notifications/read', { body: { throughId } });
    expect((await user.call('GET /v1/dashboard')).hasUnread).toBe(false);
  });

  test('tells of a refund', async () => {
    const driver = await newDriver(city);
    const purchase = await driver.buy(driver.parking(90));
    await runAdmin(city, 'refund', purchase.receiptRef!);
    await city.pass(0);
    expect(await inbox(driver)).toMatchObject([{ link: `/payments/${purchase.id}` }]);
  });
});

describe('push', () => {
  test('250 messages go out within the limit of a call, and page through the inbox', async () => {
    const user = await signIn(city);
    const pushes = await registerPhone(city, user);
    await notify(
      city.db,
      Array.from({ length: 250 }, (_, index) => message(user, String(index))),
    );
    await Promise.all([city.pass(0.1), city.pass(0.1)]);
    expect(pushes()).toHaveLength(250);

    const { nextCursor } = await user.call('GET /v1/notifications');
    const { notifications } = await user.call('GET /v1/notifications', {
      query: { cursor: nextCursor! },
    });
    expect(notifications[0].text.en.title).toBe('219');
  });

  test('is tried again after an outage, unless it has gone stale', async () => {
    const user = await signIn(city);
    const pushes = await registerPhone(city, user);
    availability.set('push', 'down');
    await tell(user, 'Lasting');
    await tell(user, 'Fleeting', { expiresAt: addMinutes(city.clock.now(), 1) });
    availability.reset();
    await city.pass(2);
    expect(pushes()).toMatchObject([{ title: 'Lasting' }]);
    expect(await inbox(user)).toHaveLength(2);
  });

  test.each(['dead', 'uninstalled'])('a token that is %s is forgotten', async (name) => {
    const user = await signIn(city);
    await registerPhone(city, user, name);
    expect((await user.call('GET /v1/notifications/channels')).hasPushToken).toBe(true);
    await tell(user);
    await city.pass(16);
    expect((await user.call('GET /v1/notifications/channels')).hasPushToken).toBe(false);
    expect(await city.db.selectFrom('push_tickets').selectAll().execute()).toEqual([]);
  });

  test('a token from another project holds up nobody else’s', async () => {
    const [user, other] = [await signIn(city), await signIn(city)];
    const phones = [await registerPhone(city, user), await registerPhone(city, other, 'foreign')];
    await notify(city.db, [message(user, 'A'), message(other, 'B'), message(user, 'C')]);
    await city.pass(0.1);
    await city.pass(1);
    expect(
      phones.map((pushes) =>
        pushes()
          .map(({ title }) => title)
          .toSorted(),
      ),
    ).toEqual([['A', 'C'], ['B']]);
  });

  test.each(['InvalidCredentials', 'MismatchSenderId'])(
    'after %s, the phone is told that it has no push until one arrives',
    async (error) => {
      const user = await signIn(city);
      const hasPushAfter = async (receiptError?: string) => {
        city.standIns.push.failReceiptsWith(receiptError);
        await tell(user);
        await city.pass(16);
        await registerPhone(city, user, error);
        return (await user.call('GET /v1/notifications/channels')).hasPushToken;
      };
      await registerPhone(city, user, error);
      expect([await hasPushAfter(error), await hasPushAfter()]).toEqual([false, true]);
    },
  );

  test('stops at sign-out, even for a message that was waiting', async () => {
    const user = await signIn(city);
    const [onPhone, onTablet] = [
      await registerPhone(city, user),
      await registerPhone(city, await signIn(city, user.key)),
    ];
    await notify(city.db, message(user));
    await user.call('POST /v1/auth/sign-out', {
      body: { refreshToken: user.tokens.refreshToken, returnUrl: RETURN_URL },
    });
    await tell(user);
    expect([onPhone().length, onTablet().length]).toEqual([0, 2]);
  });

  test('a phone that changes hands gets only its new user’s', async () => {
    const [first, second] = [await signIn(city), await signIn(city)];
    await registerPhone(city, first, 'shared');
    const pushes = await registerPhone(city, second, 'shared');
    await tell(first, 'For the first');
    await tell(second, 'For the second');
    expect(pushes()).toMatchObject([{ title: 'For the second' }]);
  });

  test('a long text still fits', async () => {
    const user = await signIn(city);
    const pushes = await registerPhone(city, user);
    const wording = { title: 'Long', body: '🚗'.repeat(3000) };
    await tell(user, '', { text: { en: wording, ar: wording } });
    expect(pushes()).toHaveLength(1);
  });
});

describe('mail', () => {
  test('goes only to a confirmed address, in the user’s language, and outlasts an outage', async () => {
    const user = await signIn(city, {}, 'ar');
    const code = await requestCode(user, ' Hind@Mail.example\u200F');
    expect(
      JSON.stringify(await city.db.selectFrom('email_confirmations').select('code_hash').execute()),
    ).not.toContain(code);
    await tell(user);
    expect(mailTo('hind@mail.example')).toHaveLength(1);

    await confirm(
      user,
      code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]),
    );
    availability.set('mail', 'down');
    await tell(user);
    availability.reset();
    await city.pass(1);
    expect(mailTo('hind@mail.example').slice(1)).toMatchObject([
      { subject: 'مرحبًا', text: '<b>نص</b>' },
    ]);
  });

  test('what was waiting is dropped when mail is switched off', async () => {
    const user = await signIn(city);
    await confirm(user, await requestCode(user, 'off@mail.example'));
    await notify(city.db, message(user));
    await user.call('PATCH /v1/notifications/channels', { body: { wantsEmail: false } });
    await city.pass(1);
    expect(mailTo('off@mail.example')).toHaveLength(1);
  });

  test('a fault of ours is not blamed on the address, and uses up none of the user’s codes', async () => {
    const user = await signIn(city);
    for (const name of ['no-login', ...Array(5).fill('no-relay')]) {
      await expect(requestCode(user, `${name}@mail.example`)).rejects.toMatchObject({
        code: 'serviceUnavailable',
      });
    }
    await confirm(user, await requestCode(user, 'c@mail.example'));
  });

  test('a code allows five tries and ten minutes', async () => {
    const user = await signIn(city);
    const guessedAt = await requestCode(user, 'a@mail.example');
    const guesses = await Promise.allSettled(
      Array.from({ length: 8 }, () => confirm(user, 'wrong')),
    );
    expect(guesses.filter(({ reason }) => reason.code === 'wrongCode')).toHaveLength(5);
    await expect(confirm(user, guessedAt)).rejects.toMatchObject({ code: 'codeExpired' });

    const leftTooLong = await requestCode(user, 'a@mail.example');
    await city.pass(10);
    await expect(confirm(user, leftTooLong)).rejects.toMatchObject({ code: 'codeExpired' });
  });

  test('a user can ask for five codes an hour, which go over a connection that is kept', async () => {
    const user = await signIn(city);
    for (let count = 0; count < 5; count++) await requestCode(user, 'b@mail.example');
    await expect(requestCode(user, 'b@mail.example')).rejects.toMatchObject({ status: 429 });
    expect(city.standIns.mail.openConnections()).toBe(1);
  });

  test.each([
    'plain',
    'a@mail.example, b@mail.example',
    'a@mail.example\r\nBcc: b@mail.example',
    'nobody@mail.example',
  ])('%j is refused', async (address) => {
    await expect(requestCode(await signIn(city), address)).rejects.toMatchObject({
      code: 'invalidEmail',
    });
  });
});

test('with both channels switched off, only the inbox gets it', async () => {
  const user = await signIn(city);
  const pushes = await registerPhone(city, user);
  await confirm(user, await requestCode(user, 'quiet@mail.example'));
  await user.call('PATCH /v1/notifications/channels', { body: { wantsPush: false } });
  await user.call('PATCH /v1/notifications/channels', { body: { wantsEmail: false } });
  await tell(user);
  expect([
    pushes().length,
    mailTo('quiet@mail.example').length - 1,
    (await inbox(user)).length,
  ]).toEqual([0, 0, 1]);
});
