export const PUSH_LIMITS = { messagesPerCall: 100, messagesPerSecond: 600, receiptsPerCall: 1000 };

export interface Push {
  token: string;
  title: string;
  body: string;
  link: string;
  ttlSeconds: number;
}

export type PushOutcome =
  | { result: 'accepted'; ticketId?: string }
  | { result: 'deadToken' | 'unreachable' | 'tryAgain' | 'refused'; reason: string };

/** Each call throws an Outage when the service as a whole fails. */
export interface Notifier {
  /** Gives one outcome for each message, in their order. */
  sendPushes(pushes: Push[]): Promise<PushOutcome[]>;
  /** By ticket id. A receipt that is not ready is left out. */
  readPushReceipts(ticketIds: string[]): Promise<Map<string, PushOutcome>>;
  /** False when the mail server refuses the address for good. */
  sendMail: (mail: { to: string; title: string; body: string }) => Promise<boolean>;
  /** Ends the connections that are kept open between messages. */
  close: () => void;
}
