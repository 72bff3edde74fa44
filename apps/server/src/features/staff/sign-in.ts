import type { IncomingHttpHeaders } from 'node:http';
import type { InputOf, StaffMember } from '@city/contract';
import { addMinutes, normaliseEmail, normaliseLine } from '@city/domain';
import type { StaffIdentity } from '../../integrations/staff-identity/index.ts';
import type { Database } from '../../platform/database/connection.ts';
import { RawReply } from '../../platform/http/raw-replies.ts';
import { unlessOutage } from '../../platform/outside-service.ts';
import { hashSecret, randomSecret } from '../../platform/secrets.ts';
import { audit } from '../audit/index.ts';
import type { StaffContext } from './context.ts';
import { attemptCookie, SIGN_IN_MINUTES, signInCookie } from './cookies.ts';

const callbackUrl = ({ settings }: StaffContext) => `${settings.CONSOLE_URL}/v1/staff/callback`;

const forward = (address: string, ...cookies: string[]) =>
  new RawReply((reply) => reply.header('set-cookie', cookies).redirect(address, 303));

const turnAway = ({ settings }: StaffContext, reason: 'failed' | 'notStaff') =>
  forward(`${settings.CONSOLE_URL}/?signIn=${reason}`, attemptCookie(settings).clear());

/** The attempt lives in a cookie, so only the browser that began it can finish it. */
export async function beginSignIn(
  context: StaffContext,
  { locale, path }: InputOf<'GET /v1/staff/sign-in'>['query'],
): Promise<RawReply> {
  const { log, settings, staffProvider } = context;
  const attempt = { state: randomSecret(), codeVerifier: randomSecret(), path };
  const address = await unlessOutage(
    log,
    staffProvider.authorizeUrl(attempt, callbackUrl(context), locale),
  );
  if (!address) return turnAway(context, 'failed');
  return forward(address, attemptCookie(settings).set(new URLSearchParams(attempt).toString()));
}

export async function completeSignIn(
  context: StaffContext,
  answer: object,
  headers: IncomingHttpHeaders,
): Promise<RawReply> {
  const { log, settings, staffProvider } = context;
  const { state, codeVerifier, path } = Object.fromEntries(
    new URLSearchParams(attemptCookie(settings).read(headers)),
  );
  if (!state || !codeVerifier || !path?.startsWith('/')) return turnAway(context, 'failed');

  const url = new URL(callbackUrl(context));
  url.search = new URLSearchParams(answer as Record<string, string>).toString();
  const identity = await unlessOutage(log, staffProvider.identify({ state, codeVerifier }, url));
  if (!identity) return turnAway(context, 'failed');

  const token = await openSignIn(context, identity);
  if (!token) return turnAway(context, 'notStaff');
  return forward(
    settings.CONSOLE_URL + path,
    signInCookie(settings).set(token),
    attemptCookie(settings).clear(),
  );
}

/** An address that was freed may be someone else's now, and must not take over its last holder's name. */
async function succeed(
  tx: Database,
  { id, email, roles }: Pick<StaffMember, 'id' | 'email' | 'roles'>,
) {
  await tx.updateTable('staff').set({ has_left: true, roles: [] }).where('id', '=', id).execute();
  return tx
    .insertInto('staff')
    .values({ email, name: email, roles })
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();
}

function openSignIn(
  { db, clock }: StaffContext,
  { subject, email = '', name = '' }: StaffIdentity,
) {
  return db.transaction().execute(async (tx) => {
    const listed = await tx
      .selectFrom('staff')
      .select(['id', 'email', 'roles', 'subject', 'last_signed_in_at'])
      .where('has_left', '=', false)
      .where((eb) =>
        eb('subject', '=', subject).or(
          eb('email', '=', normaliseEmail(email)).and('subject', 'is', null),
        ),
      )
      .orderBy('subject', (order) => order.nullsLast())
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!listed?.roles.length) return undefined;
    const member = listed.last_signed_in_at && !listed.subject ? await succeed(tx, listed) : listed;

    const [now, token] = [clock.now(), randomSecret()];
    await tx
      .updateTable('staff')
      .set({ subject, name: normaliseLine(name) || member.email, last_signed_in_at: now })
      .where('id', '=', member.id)
      .execute();
    await tx.deleteFrom('staff_sign_ins').where('expires_at', '<=', now).execute();
    await tx
      .insertInto('staff_sign_ins')
      .values({
        token_hash: hashSecret(token),
        staff_id: member.id,
        expires_at: addMinutes(now, SIGN_IN_MINUTES),
      })
      .execute();
    await audit(tx, { staffId: member.id, now, action: 'signedIn', subject: member.email });
    return token;
  });
}

export async function signOut({ db, settings }: StaffContext, headers: IncomingHttpHeaders) {
  const cookie = signInCookie(settings);
  const tokenHash = hashSecret(cookie.read(headers));
  await db.deleteFrom('staff_sign_ins').where('token_hash', '=', tokenHash).execute();
  return new RawReply((reply) => reply.header('set-cookie', cookie.clear()).code(204).send());
}
