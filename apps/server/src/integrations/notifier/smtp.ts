import { SECOND_MS } from '@city/domain';
import { createTransport } from 'nodemailer';
import { Outage } from '../../platform/outside-service.ts';
import type { Settings } from '../../platform/settings.ts';
import type { Notifier } from './notifier.ts';

const DEADLINE_MS = 8 * SECOND_MS;

export function connectSmtp({
  SMTP_URL: url,
  MAIL_FROM: from,
}: Settings): Pick<Notifier, 'sendMail' | 'close'> {
  // A server with a limit of its own hangs up, and the pool then sends the message on a new connection.
  const transport = createTransport({ url, pool: true, maxMessages: Infinity });

  const sendMail: Notifier['sendMail'] = async ({ to, title, body }) => {
    const signal = AbortSignal.timeout(DEADLINE_MS);
    try {
      // Plain text only, so that nothing a user typed can become markup.
      await transport.sendMail({ from, to, subject: title, text: body, signal });
      return true;
    } catch (error) {
      const {
        code,
        command,
        responseCode = 0,
      } = error as { code?: string; command?: string; responseCode?: number };
      if (command === 'RCPT TO' && responseCode >= 500) return false;
      // The server's own words can quote the address, so they are not passed on to the log.
      throw new Outage('mail', `failed with ${code} ${responseCode}`);
    }
  };
  return { sendMail, close: () => transport.close() };
}
