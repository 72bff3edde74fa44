import type { Localised } from '../basics/language.ts';
import type { ServiceConcept } from '../vocabulary/service-words.ts';

export type ServiceGroup = 'parking' | 'accounts' | 'driving' | 'reports' | 'records' | 'support';

export interface Entrance {
  group: ServiceGroup;
  name: Localised;
  summary: Localised;
  /** Their words find it in a search, besides those of its name and summary. */
  concepts: readonly ServiceConcept[];
  /** It has no action to complete, so quick access counts visits to it. */
  onlyShows?: true;
}

interface TransactionKindDeclaration {
  name: Localised;
  initialVatPercent: number;
  /** What names it in a question to the assistant. */
  concepts: readonly ServiceConcept[];
}

export const FEE_LIMITS = {
  fils: { min: 0, max: 10_000_000 },
  minutes: { min: 0, max: 1440 },
  months: { min: 1, max: 120 },
  percent: { min: 0, max: 100 },
};

export interface FeeSetting {
  unit: keyof typeof FEE_LIMITS;
  /** What holds until an administrator changes it. With null, what it prices is not offered. */
  initial: number | null;
  /** For what can be had only by paying. */
  min?: number;
  name: Localised;
}

export type Check = (value: unknown) => boolean;

export const oneOf =
  (options: readonly unknown[]): Check =>
  (value) =>
    options.includes(value);

/** The names that a service brings. Each obliges the server or the app, by its type, to supply the rest. */
interface Declaration {
  /** Each screen's path, with the parameters that its link may add. */
  screens: Record<`/${string}`, readonly string[]>;
  entrances: Record<string, Entrance>;
  transactionKinds?: Record<string, TransactionKindDeclaration>;
  /** They appear in the console by themselves. */
  fees?: Record<string, FeeSetting>;
  /** What the assistant can offer, with the check of each thing that it may fill in. */
  actions?: Record<string, Record<string, Check>>;
  helpTopics?: readonly string[];
  /** A notification whose link matches gets the button. */
  notificationButtons?: Record<string, { link: RegExp; name: Localised }>;
  auditActions?: Record<string, Localised>;
  caseKinds?: readonly string[];
  documentKinds?: readonly string[];
  deletionObstacles?: readonly string[];
}

export const defineService = <const Service extends Declaration>(service: Service) => service;
