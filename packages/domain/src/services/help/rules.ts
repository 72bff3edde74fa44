import { keysOf } from '../../basics/gather.ts';
import type { Localised } from '../../basics/language.ts';
import { descriptionLength } from '../reports/rules.ts';

export const REQUEST_STATUS_NAMES = {
  received: { en: 'Waiting for us', ar: 'بانتظار ردّنا' },
  inProgress: { en: 'With an agent', ar: 'لدى موظف الدعم' },
  answered: { en: 'Answered', ar: 'تم الرد' },
} satisfies Record<string, Localised>;
export const REQUEST_STATUSES = keysOf(REQUEST_STATUS_NAMES);
export type RequestStatus = (typeof REQUEST_STATUSES)[number];
export const REQUEST_STATUS_TONES = {
  received: 'primary',
  inProgress: 'warning',
  answered: 'good',
} as const;

export const REQUEST_CATEGORY_NAMES = {
  problem: { en: 'A problem with a record', ar: 'مشكلة في معاملة' },
  question: { en: 'A question', ar: 'استفسار' },
} satisfies Record<string, Localised>;

export const REQUEST_LIMITS = { messageLength: 2000, files: 3, requestsADay: 5, ownMessages: 20 };

export const fitsRequest = (typed: string) =>
  descriptionLength(typed) <= REQUEST_LIMITS.messageLength;

export const TIMELINE_GROUPS = ['money', 'parking', 'messages'] as const;
