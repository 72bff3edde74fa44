import { ACCOUNT_KINDS, isRechargeAmount } from './accounts.ts';
import { LOCATION_CATEGORIES } from './locations.ts';
import { LONGEST_STAY_MINUTES, PARKING_STEP_MINUTES } from './parking.ts';
import { PERMIT_TYPES } from './permits.ts';
import { REPORT_TYPES } from './reports.ts';
import { normaliseLine, textLength } from './typed-input.ts';
import { isZoneCode } from './zones.ts';

export const MAX_CHAT_MESSAGE_LENGTH = 500;

export const isChatMessage = (typed: string) =>
  normaliseLine(typed) !== '' && textLength(typed.trim()) <= MAX_CHAT_MESSAGE_LENGTH;

type Check = (value: unknown) => boolean;

const oneOf =
  (options: readonly unknown[]): Check =>
  (value) =>
    options.includes(value);
const zone: Check = (value) => typeof value === 'string' && isZoneCode(value);
const amount: Check = (dirhams) => typeof dirhams === 'number' && isRechargeAmount(dirhams * 100);
const minutes: Check = (value) =>
  typeof value === 'number' &&
  value > 0 &&
  value <= LONGEST_STAY_MINUTES &&
  value % PARKING_STEP_MINUTES === 0;

/** The screens that the assistant can offer, with the check of each thing that it may fill in. */
const PARAMETERS = {
  'parking.map': {},
  'parking.start': { zone, minutes },
  'parking.extend': { minutes },
  'parking.session': {},
  'permit.apply': { type: oneOf(PERMIT_TYPES) },
  'permit.list': {},
  'licence.renew': {},
  'test.book': {},
  'test.list': {},
  documents: { kind: oneOf(['licence', 'registration', 'permit', 'receipt']) },
  locations: {
    category: oneOf(LOCATION_CATEGORIES),
  },
  'fareCard.recharge': { amount },
  'toll.recharge': { amount },
  'account.link': { kind: oneOf(ACCOUNT_KINDS) },
  accounts: {},
  'report.new': { type: oneOf(REPORT_TYPES) },
  'report.list': {},
  history: {},
  'vehicle.add': {},
  settings: {},
} satisfies Record<string, Record<string, Check>>;

export type ActionName = keyof typeof PARAMETERS;
export const ACTION_NAMES = Object.keys(PARAMETERS) as ActionName[];

export interface Action {
  name: ActionName;
  /** `amount` is in whole dirhams. */
  params: {
    zone?: string;
    minutes?: number;
    amount?: number;
    type?: string;
    kind?: string;
    category?: string;
  };
}

/** Whether this release knows the action, and its parameters would pass if they were typed. */
export function isAction(action: { name: string; params: object }): action is Action {
  if (!ACTION_NAMES.includes(action.name as ActionName)) return false;
  const checks = new Map<string, Check>(Object.entries(PARAMETERS[action.name as ActionName]));
  return Object.entries(action.params).every(([key, value]) => checks.get(key)?.(value));
}
