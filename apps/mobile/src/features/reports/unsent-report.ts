import type { ReportSummary } from '@city/contract';
import {
  normalisePlate,
  type Plate,
  type Point,
  type ReportCategory,
  type ReportType,
} from '@city/domain';
import { isTransient, type Failure } from '../../api/index.ts';
import { defineUnsent } from '../../storage/index.ts';

/** The form's fields. The plate's count only with `hasPlate`. */
export interface Answers extends Plate {
  category?: ReportCategory;
  point?: Point;
  description: string;
  photoIds: string[];
  seenAt: string;
  hasPlate: boolean;
}

/** What a report says, whether or not the server has it yet. */
export type Content = Pick<
  ReportSummary,
  'category' | 'point' | 'description' | 'madeAt' | 'seenAt' | 'plate'
>;

export interface Draft {
  id: string;
  userId: string;
  type: ReportType;
  /** When its place and time were filled in. A draft of 1.0.0 has only the time seen. */
  startedAt?: string;
  answers: Answers;
}

export interface QueuedReport extends Draft {
  /** As it was submitted. */
  content: Content;
  uploadedIds: string[];
  /** It has left this device at least once, so the server may have it. */
  wasSent?: boolean;
  /** Why the last attempt to send it failed. */
  failure?: Failure;
}

export type UnsentReport = Draft | QueuedReport;

/** Its key also names the folder of the report's photos. */
export const recordOf = ({ userId, id }: Pick<Draft, 'userId' | 'id'>) =>
  defineUnsent<UnsentReport>(userId, `report.${id}`);

export const isQueued = (report: UnsentReport) => 'content' in report;

/** A corrected report keeps the moment of its first submission. */
export const madeAtOf = (report: UnsentReport, now: Date) =>
  isQueued(report) ? new Date(report.content.madeAt) : now;

/** Whether it holds anything that took more than a tap. */
export const hasSubstance = ({ description, number, photoIds }: Answers) =>
  Boolean(description || number || photoIds[0]);

export const isRefused = ({ failure }: QueuedReport) =>
  failure !== undefined && !isTransient(failure) && failure.code !== 'signInRequired';

export function toQueued(report: UnsentReport, now: Date): QueuedReport {
  const { id, userId, type, answers } = report;
  const { category, point, description, seenAt, hasPlate } = answers;
  if (!category || !point) throw new Error('Only a complete form can be queued');
  const content = {
    category,
    point,
    description,
    madeAt: madeAtOf(report, now).toISOString(),
    seenAt: type === 'violation' ? seenAt : null,
    plate: hasPlate ? normalisePlate(answers) : null,
  };
  return { id, userId, type, answers, content, uploadedIds: [] };
}
