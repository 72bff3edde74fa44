import { randomUUID } from 'node:crypto';
import { formats } from '@city/domain';
import { table } from './page.ts';
import type { StandIn, StandInContext } from './stand-in.ts';

interface Message {
  to: string;
  title: string;
  body: string;
  data: { link: string };
  ttl: number;
}

const MESSAGES_SHOWN = 15;
const MAX_MESSAGES = 100;
const MAX_PAYLOAD_BYTES = 4096;

const failure = (error: string) => ({ status: 'error', message: error, details: { error } });

const projectOf = (token: string) =>
  token.includes('[foreign') ? '@other/app' : '@city/transport';

/**
 * Speaks Expo's push API. A token with "dead" in it fails at the ticket, and "uninstalled" at the
 * receipt. One with "foreign" is from another project.
 */
export function createPush({ clock, store }: StandInContext) {
  const book = store.collection<Message & { at: string }>('pushes');
  let receiptError: string | undefined;

  async function ticketFor(message: Message) {
    if (message.to.includes('[dead')) return failure('DeviceNotRegistered');
    if (Buffer.byteLength(JSON.stringify(message)) > MAX_PAYLOAD_BYTES)
      return failure('MessageTooBig');
    const id = randomUUID();
    await book.set(id, { ...message, at: clock.now().toISOString() });
    return { status: 'ok', id };
  }

  const standIn: StandIn = {
    title: 'Expo push',
    path: 'push',
    environment: (url) => ({ EXPO_PUSH_URL: url }),

    routes(http) {
      http.post<{ Body: Message[] }>('/--/api/v2/push/send', async ({ body }, reply) => {
        if (body.length > MAX_MESSAGES)
          return reply.code(400).send({ errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS' }] });
        const details = Object.groupBy(
          body.map(({ to }) => to),
          projectOf,
        );
        if (Object.keys(details).length > 1)
          return reply
            .code(400)
            .send({ errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', details }] });
        return { data: await Promise.all(body.map(ticketFor)) };
      });

      http.post<{ Body: { ids: string[] } }>('/--/api/v2/push/getReceipts', ({ body }) => {
        const receiptFor = (id: string) => {
          const error = book.get(id)?.to.includes('[uninstalled')
            ? 'DeviceNotRegistered'
            : receiptError;
          return error ? failure(error) : { status: 'ok' };
        };
        return {
          data: Object.fromEntries(
            body.ids.filter((id) => book.get(id)).map((id) => [id, receiptFor(id)]),
          ),
        };
      });
    },

    panel: () =>
      table(
        ['Time', 'Title', 'Body', 'Opens', 'Lives'],
        book
          .values()
          .slice(-MESSAGES_SHOWN)
          .reverse()
          .map(({ at, title, body, data, ttl }) => [
            formats.en.dateTime(at),
            title,
            body,
            data.link,
            `${ttl} s`,
          ]),
      ),
  };
  return {
    ...standIn,
    messages: () => book.values(),
    failReceiptsWith: (error?: string) => void (receiptError = error),
  };
}
