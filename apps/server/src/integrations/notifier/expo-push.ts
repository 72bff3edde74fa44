import { buttonFor, SECOND_MS } from '@city/domain';
import { Type, type Static } from 'typebox';
import { jsonService, parseJson } from '../../platform/outside-service.ts';
import type { Settings } from '../../platform/settings.ts';
import type { Notifier, Push, PushOutcome } from './notifier.ts';

/** Tickets and receipts share this form. An error in one comes under HTTP 200. */
const Verdict = Type.Object({
  status: Type.String(),
  id: Type.Optional(Type.String()),
  details: Type.Optional(Type.Object({ error: Type.Optional(Type.String()) })),
});
const Tickets = Type.Object({ data: Type.Array(Verdict) });
const Receipts = Type.Object({ data: Type.Record(Type.String(), Verdict) });
/** Fails a whole request, and lists its tokens by project. */
const MixedProjects = Type.Object({
  errors: Type.Array(
    Type.Object({
      code: Type.Literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
      details: Type.Record(Type.String(), Type.Array(Type.String())),
    }),
  ),
});

const FAILURES: Record<string, Exclude<PushOutcome['result'], 'accepted'>> = {
  DeviceNotRegistered: 'deadToken',
  InvalidCredentials: 'unreachable',
  MismatchSenderId: 'unreachable',
  MessageTooBig: 'refused',
};

/** Keeps a message inside the 4,096 bytes allowed. The inbox has the whole text. */
const MAX_BODY_LENGTH = 500;

function outcomeOf({ status, id, details }: Static<typeof Verdict>): PushOutcome {
  if (status === 'ok') return { result: 'accepted', ticketId: id };
  const reason = details?.error ?? 'unknown';
  return { result: FAILURES[reason] ?? 'tryAgain', reason };
}

const messageOf = (push: Push) => ({
  to: push.token,
  title: push.title,
  body: Array.from(push.body).slice(0, MAX_BODY_LENGTH).join(''),
  data: { link: push.link },
  categoryId: buttonFor(push.link),
  ttl: push.ttlSeconds,
  priority: 'high',
  sound: 'default',
  channelId: 'default',
});

const DEADLINE_MS = 10 * SECOND_MS;

/** Expo's HTTP API. Its SDK takes an address only from the environment, and has no deadline. */
export function connectExpoPush(
  settings: Settings,
): Pick<Notifier, 'sendPushes' | 'readPushReceipts'> {
  const { EXPO_PUSH_URL, EXPO_PUSH_ACCESS_TOKEN } = settings;
  const send = jsonService('push', DEADLINE_MS, EXPO_PUSH_URL, EXPO_PUSH_ACCESS_TOKEN);
  const post = (action: string, body: object) => send('POST', `/--/api/v2/push/${action}`, body);

  /** A project that fails costs only its own messages. */
  async function sendByProject(pushes: Push[], projects: string[][]): Promise<PushOutcome[]> {
    const groups = Map.groupBy(pushes, ({ token }) => projects.find((own) => own.includes(token)));
    const outcomes = new Map<Push | undefined, PushOutcome>();
    await Promise.allSettled(
      groups.values().map(async (group) => {
        const { data } = (await post('send', group.map(messageOf))).read(Tickets);
        for (const [index, ticket] of data.entries()) outcomes.set(group[index], outcomeOf(ticket));
      }),
    );
    return pushes.map(
      (push) => outcomes.get(push) ?? { result: 'tryAgain', reason: 'its project failed' },
    );
  }

  return {
    async sendPushes(pushes) {
      const reply = await post('send', pushes.map(messageOf));
      const projects = parseJson(MixedProjects, reply.bytes.toString())?.errors[0]?.details;
      return projects
        ? sendByProject(pushes, Object.values(projects))
        : reply.read(Tickets).data.map(outcomeOf);
    },
    async readPushReceipts(ids) {
      const { data } = (await post('getReceipts', { ids })).read(Receipts);
      return new Map(Object.entries(data).map(([id, receipt]) => [id, outcomeOf(receipt)]));
    },
  };
}
