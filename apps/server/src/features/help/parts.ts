import type { HelpAnswer, RecordAccount, TimelineEvent } from '@city/contract';
import {
  formats,
  localise,
  type Fees,
  type HelpTopic,
  type Format,
  type Instant,
  type Locale,
  type Localised,
  type Plate,
  type TransactionKind,
} from '@city/domain';
import type { Expression } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import type { TimePage } from '../../platform/database/pages.ts';

/** Whose timeline is asked for: a person's, or one plate's in every account that has had it. */
export interface TimelineScope {
  anyUserId: Expression<string>;
  plate?: Plate;
  /** Undefined for a plate. */
  userId?: string;
  /** The one plate, or those on the person's list. */
  plates: Plate[];
  anyVehicleId: Expression<string>;
}

export type Happening = Omit<TimelineEvent, 'group' | 'at'> & { at: Instant };

export interface TimelineSource<Needs = { db: Database }> {
  group: TimelineEvent['group'];
  /** Gives the latest, by way of `latestBefore`. */
  read: (context: Needs, scope: TimelineScope, page: TimePage) => Promise<Happening[]>;
}

/** Undefined for an id that is not one of its own. Agents read this too. */
export type RecordReader = (
  context: Context,
  key: OwnedKey,
) => Promise<Omit<RecordAccount, 'id'> | undefined>;

export interface HelpParts {
  helpAnswers: Record<HelpTopic, (fees: Fees) => HelpAnswer>;
  helpRecords: RecordReader[];
  timelines: TimelineSource[];
  /** Each finds whom a normalised reference or number belongs to. */
  deskSearches: ((
    db: Database,
    code: string,
  ) => { execute(): Promise<{ userId?: string | null; plate?: Plate }[]> })[];
  /** Kinds of payment, and screens that notifications lead to, that agents must not read of. */
  confidential: { kind: TransactionKind; linkPrefix: string }[];
}

type Wording = Record<'question' | 'answer' | 'action', string>;

export const helpAnswer =
  (link: string, words: Localised<(fees: Fees, format: Format) => Wording>) =>
  (fees: Fees): HelpAnswer => {
    const say = (part: keyof Wording) =>
      localise((locale) => words[locale](fees, formats[locale])[part]);
    return { question: say('question'), answer: say('answer'), action: say('action'), link };
  };

/** Joins an event's facts into one line, leaving out those that it lacks. */
export const factLine = (
  factsIn: (locale: Locale, format: Format) => (string | null | undefined | false)[],
) => localise((locale) => factsIn(locale, formats[locale]).filter(Boolean).join(' · '));
