import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import { formats } from '@city/domain';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import { dawdle, type Availability } from './availability.ts';
import { table } from './page.ts';
import type { StandIn, StandInContext } from './stand-in.ts';

const MESSAGES_SHOWN = 15;

const smtpError = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode });

const REFUSED_MAILBOXES = new Map([
  ['nobody', smtpError(550, '5.1.1 No such mailbox')],
  ['no-relay', smtpError(554, '5.7.1 Relay access denied')],
  ['no-login', smtpError(530, 'Authentication required')],
]);

/** An SMTP server that keeps what it is sent. */
export function createMail({ clock, store }: StandInContext, availability: Availability) {
  const book = store.collection<{ at: string; to: string; subject: string; text: string }>('mail');

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom(_sender, _session, accept) {
      const mode = availability.of('mail');
      if (mode === 'slow') callbackify(dawdle)(accept);
      else if (mode !== 'silent') accept(mode === 'down' ? smtpError(421, 'Switched off') : null);
    },
    onRcptTo: ({ address }, _session, accept) =>
      accept(REFUSED_MAILBOXES.get(address.replace(/@.*/, ''))),
    onData: callbackify(async (stream: SMTPServerDataStream, { envelope }: SMTPServerSession) => {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
      await book.set(randomUUID(), {
        at: clock.now().toISOString(),
        to,
        subject,
        text: text.trim(),
      });
    }),
  });
  // A sender that hangs up is no reason to stop.
  smtp.on('error', () => {});

  const standIn: StandIn = {
    title: 'Mail',
    path: 'mail',
    environment: () => ({
      SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
      MAIL_FROM: 'City Transport <no-reply@city-transport.example>',
    }),
    routes(http) {
      http.addHook('onReady', async () => {
        await once(smtp.listen(0, '127.0.0.1'), 'listening');
      });
      http.addHook('onClose', (_instance, done) => smtp.close(done));
    },
    panel: () =>
      table(
        ['Time', 'To', 'Subject', 'Text'],
        book
          .values()
          .slice(-MESSAGES_SHOWN)
          .reverse()
          .map(({ at, to, subject, text }) => [formats.en.dateTime(at), to, subject, text]),
      ),
  };
  return {
    ...standIn,
    messages: () => book.values(),
    openConnections: () => smtp.connections.size,
  };
}
