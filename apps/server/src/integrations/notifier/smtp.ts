import { SECOND_MS } from '@city/domain';
import { createTransport } from 'nodemailer';
import { beginOutsideCall, Outage, outsideCalls } from '../../platform/outside-service.ts';
import type { Settings } from '../../platform/settings.ts';
import type { Notifier } from './notifier.ts';

const DEADLINE_MS = 8 * SECOND_MS;

type SmtpError = Partial<{ code: string; command: string; response: string; responseCode: number }>;

/** 530 and the 5.7 class are about us: we are not signed in, or may not relay. */
const isBadAddress = ({ command, response = '' }: SmtpError) =>
  command === 'RCPT TO' && response.startsWith('5') && !/^(530|5\d\d[ -]5\.7\.)/.test(response);

export function connectSmtp({
  SMTP_URL: url,
  MAIL_FROM: from,
}: Settings): Pick<Notifier, 'sendMail' | 'close'> {
  // A server with a limit of its own hangs up, and the pool then sends the message on a new connection.
  const transport = createTransport({ url, pool: true, maxMessages: Infinity });

  const sendMail: Notifier['sendMail'] = async ({ to, title, body }) => {
    beginOutsideCall('mail');
    const signal = AbortSignal.timeout(DEADLINE_MS);
    try {
      // Plain text only, so that nothing a user typed can become markup.
      await transport.sendMail({ from, to, subject: title, text: body, signal });
      outsideCalls.emit('ended', 'mail', true);
      return true;
    } catch (error) {
      if (isBadAddress(error as SmtpError)) return false;
      outsideCalls.emit('ended', 'mail', false);
      const { code, responseCode = 0 } = error as SmtpError;
      // The server's own words can quote the address, so they are not passed on to the log.
      throw new Outage('mail', `failed with ${code} ${responseCode}`);
    }
  };
  return { sendMail, close: () => transport.close() };
}
