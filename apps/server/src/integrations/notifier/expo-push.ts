import { SECOND_MS } from '@city/domain';
import { Type, type Static } from 'typebox';
import { jsonService } from '../../platform/outside-service.ts';
import type { Settings } from '../../platform/settings.ts';
import type { Notifier, PushOutcome } from './notifier.ts';

/** Tickets and receipts share this form. An error in one comes under HTTP 200. */
const Verdict = Type.Object({
  status: Type.String(),
  id: Type.Optional(Type.String()),
  details: Type.Optional(Type.Object({ error: Type.Optional(Type.String()) })),
});
const Tickets = Type.Object({ data: Type.Array(Verdict) });
const Receipts = Type.Object({ data: Type.Record(Type.String(), Verdict) });

/** Keeps a message inside the 4,096 bytes allowed. The inbox has the whole text. */
const MAX_BODY_LENGTH = 500;

function outcomeOf({ status, id, details }: Static<typeof Verdict>): PushOutcome {
  if (status === 'ok') return { result: 'accepted', ticketId: id };
  const reason = details?.error ?? 'unknown';
  if (reason === 'DeviceNotRegistered') return { result: 'deadToken', reason };
  const isFinal = ['MessageTooBig', 'MismatchSenderId', 'InvalidCredentials'].includes(reason);
  return { result: isFinal ? 'refused' : 'tryAgain', reason };
}

const DEADLINE_MS = 10 * SECOND_MS;

/** Expo's HTTP API. Its SDK takes an address only from the environment, and has no deadline. */
export function connectExpoPush(
  settings: Settings,
): Pick<Notifier, 'sendPushes' | 'readPushReceipts'> {
  const { EXPO_PUSH_URL, EXPO_PUSH_ACCESS_TOKEN } = settings;
  const send = jsonService('push', DEADLINE_MS, EXPO_PUSH_URL, EXPO_PUSH_ACCESS_TOKEN);
  const post = (action: string, body: object) => send('POST', `/--/api/v2/push/${action}`, body);

  return {
    async sendPushes(pushes) {
      const messages = pushes.map((push) => ({
        to: push.token,
        title: push.title,
        body: Array.from(push.body).slice(0, MAX_BODY_LENGTH).join(''),
        data: { link: push.link },
        ttl: push.ttlSeconds,
        priority: 'high',
        sound: 'default',
        channelId: 'default',
      }));
      return (await post('send', messages)).read(Tickets).data.map(outcomeOf);
    },
    async readPushReceipts(ids) {
      const { data } = (await post('getReceipts', { ids })).read(Receipts);
      return new Map(Object.entries(data).map(([id, receipt]) => [id, outcomeOf(receipt)]));
    },
  };
}
