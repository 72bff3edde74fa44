import { addMs, DAY_MS, MINUTE_MS, type Instant } from '../../basics/time.ts';
import { normaliseLine, textLength } from '../../basics/typed-input.ts';

export const REPORT_TYPES = ['violation', 'issue'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const CATEGORIES_OF_REPORT = {
  violation: [
    'illegalParking',
    'accessibleBay',
    'recklessDriving',
    'redLight',
    'phoneUse',
    'laneMisuse',
    'otherViolation',
  ],
  issue: [
    'pothole',
    'signal',
    'sign',
    'lighting',
    'flooding',
    'footpath',
    'obstruction',
    'parkingMeter',
    'otherIssue',
  ],
} as const;
export const REPORT_CATEGORIES = [
  ...CATEGORIES_OF_REPORT.violation,
  ...CATEGORIES_OF_REPORT.issue,
] as const;
export type ReportCategory = (typeof REPORT_CATEGORIES)[number];

export const typeOfReport = (category: ReportCategory): ReportType =>
  CATEGORIES_OF_REPORT.issue.some((issue) => issue === category) ? 'issue' : 'violation';

export const REPORT_OUTCOMES = ['resolved', 'rejected'] as const;
export type ReportOutcome = (typeof REPORT_OUTCOMES)[number];
export const REPORT_STATUSES = ['received', 'inProgress', ...REPORT_OUTCOMES] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const EMERGENCY_NUMBER = '999';
export const MAX_REPORT_PHOTOS = 3;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_REPORTS_A_DAY = 20;
export const MAX_VIOLATION_AGE_DAYS = 7;
export const NEARBY_REPORT_METRES = 100;
export const MAX_NEARBY_REPORTS = 50;
export const MAX_MAPPED_REPORTS = 2000;
export const REOPENING_DAYS = 14;
export const REPORTS_FILE_NAME = 'reports.csv';

/** Keeps the writer's lines, without control characters or padding. */
export const normaliseDescription = (typed: string) =>
  typed
    .split(/\r\n?|\n/)
    .map(normaliseLine)
    .join('\n')
    .trim();

export const descriptionLength = (typed: string) => textLength(normaliseDescription(typed));
export const fitsDescription = (typed: string) =>
  descriptionLength(typed) <= MAX_DESCRIPTION_LENGTH;

/** Any other category says enough by itself. */
export const lacksDescription = (category: ReportCategory | undefined, typed: string) =>
  (category === 'otherIssue' || category === 'otherViolation') && descriptionLength(typed) === 0;

/** A rougher or older fix could send a crew to the wrong street, so the reporter confirms a pin. */
export const canPlaceReport = (fix: { accuracyMetres: number; ageMs: number }) =>
  fix.accuracyMetres <= 50 && fix.ageMs <= 2 * MINUTE_MS;

/** Until when the reporter can say "not fixed", if at all. */
export function reopeningDeadline(timeline: { status: ReportStatus; at: Instant }[]) {
  const firstResolution = timeline.find(({ status }) => status === 'resolved');
  return firstResolution && firstResolution === timeline.at(-1)
    ? addMs(firstResolution.at, REOPENING_DAYS * DAY_MS)
    : undefined;
}

export const REPORT_STATUS_TONES = {
  received: 'primary',
  inProgress: 'warning',
  resolved: 'good',
  rejected: 'bad',
} as const;
