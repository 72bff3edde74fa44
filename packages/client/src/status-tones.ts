import type { BookingStatus, PermitStatus, ReportStatus } from '@city/domain';
import type { Tone } from './palettes.ts';

export const PERMIT_STATUS_TONES: Record<PermitStatus, Tone> = {
  draft: 'warning',
  submitted: 'primary',
  underReview: 'primary',
  approved: 'good',
  rejected: 'bad',
  active: 'good',
  expired: 'muted',
  cancelled: 'muted',
};

export const BOOKING_STATUS_TONES: Record<BookingStatus, Tone> = {
  booked: 'primary',
  cancelled: 'muted',
  done: 'good',
  noShow: 'bad',
};

export const REPORT_STATUS_TONES: Record<ReportStatus, Tone> = {
  received: 'primary',
  inProgress: 'warning',
  resolved: 'good',
  rejected: 'bad',
};
