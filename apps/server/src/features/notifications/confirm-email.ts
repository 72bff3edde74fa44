import { createHmac, randomInt } from 'node:crypto';
import {
  addMinutes,
  defineTexts,
  EMAIL_CODE_DIGITS,
  EMAIL_CODE_MINUTES,
  isEmail,
  normaliseCode,
  normaliseEmail,
} from '@city/domain';
import { spendAttempt } from '../../platform/attempt-limits.ts';
import { Refusal } from '../../platform/refusal.ts';
import { saveChannels } from './channels.ts';
import type { NotificationsContext } from './context.ts';

const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 5;

const codeMail = defineTexts({
  en: (code: string) => ({
    title: 'Confirm your email for City Transport',
    body: `Your code is ${code}. It works for ${EMAIL_CODE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
  }),
  ar: (code) => ({
    title: 'أكّد بريدك الإلكتروني في مواصلات المدينة',
    body: `رمزك هو ${code}، وهو صالح لمدة ${EMAIL_CODE_MINUTES} دقائق. إن لم تطلبه فتجاهل هذه الرسالة.`,
  }),
});

/** Keyed, since a plain hash of six digits is reversed in a second. */
const hashCode = ({ settings }: NotificationsContext, userId: string, code: string) =>
  createHmac('sha256', settings.TOKEN_SECRET).update(`email ${userId} ${code}`).digest('base64url');

export async function sendEmailCode(
  context: NotificationsContext,
  userId: string,
  typed: string,
): Promise<void> {
  const { db, clock, notifier } = context;
  if (!isEmail(typed)) throw new Refusal('invalidEmail');
  const giveBack = await spendAttempt(context, [
    { key: `email-code ${userId}`, maxAttempts: CODES_PER_HOUR, windowMinutes: 60 },
  ]);

  const code = String(randomInt(10 ** EMAIL_CODE_DIGITS)).padStart(EMAIL_CODE_DIGITS, '0');
  const pending = {
    user_id: userId,
    address: normaliseEmail(typed),
    code_hash: hashCode(context, userId, code),
    tries: 0,
    expires_at: addMinutes(clock.now(), EMAIL_CODE_MINUTES),
  };

  // Sent now and not queued: the user is waiting for it, and the code is stored nowhere.
  const { locale } = await db
    .selectFrom('users')
    .select('locale')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const isAccepted = await notifier
    .sendMail({ to: pending.address, ...codeMail[locale](code) })
    .catch(async (outage: unknown) => {
      await giveBack();
      throw outage;
    });
  if (!isAccepted) throw new Refusal('invalidEmail');
  await db
    .insertInto('email_confirmations')
    .values(pending)
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(pending))
    .execute();
}

export async function confirmEmail(
  context: NotificationsContext,
  userId: string,
  typed: string,
): Promise<void> {
  const { db, clock } = context;
  // The try is counted before the code is compared, so that guesses sent together all count.
  const pending = await db
    .updateTable('email_confirmations')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('user_id', '=', userId)
    .where('tries', '<', TRIES_PER_CODE)
    .where('expires_at', '>', clock.now())
    .returning(['address', 'code_hash'])
    .executeTakeFirst();
  if (!pending) throw new Refusal('codeExpired');
  if (pending.code_hash !== hashCode(context, userId, normaliseCode(typed)))
    throw new Refusal('wrongCode');

  await saveChannels(db, userId, { email: pending.address, wants_email: true });
  await db.deleteFrom('email_confirmations').where('user_id', '=', userId).execute();
}
