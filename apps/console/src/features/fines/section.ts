import type { Dispute } from '@city/contract';
import { DISPUTE_STATUS_NAMES, DISPUTE_STATUS_TONES, type Localised } from '@city/domain';
import { Scale } from 'lucide-react';
import { deskSection } from '../cases/index.ts';
import { DisputeCase } from './dispute-case.tsx';
import { finesApi } from './queries.ts';

const GROUND_NAMES: Record<Dispute['ground'], Localised> = {
  hadPaid: { en: 'Had paid', ar: 'سبق الدفع' },
  wrongZone: { en: 'Paid for another zone', ar: 'دفع عن منطقة أخرى' },
  wrongPlate: { en: 'Paid for another plate', ar: 'دفع عن لوحة أخرى' },
  couldNotPay: { en: 'Could not pay', ar: 'تعذّر الدفع' },
  notThere: { en: 'Was not there', ar: 'المركبة لم تكن في الموقع' },
  other: { en: 'Other reason', ar: 'سبب آخر' },
  lateEvidence: { en: 'Late permit or ticket', ar: 'تصريح أو تذكرة متأخرة' },
  cancellationRefused: { en: 'Registry refused to cancel', ar: 'رفض السجل الإلغاء' },
};

export const disputesSection = deskSection({
  kind: 'dispute',
  path: '/disputes',
  icon: Scale,
  name: { en: 'Disputes', ar: 'الاعتراضات' },
  title: { en: 'Disputed fines', ar: 'الاعتراضات على المخالفات' },
  searchLabel: {
    en: 'Reference, fine, plate or name',
    ar: 'المرجع أو المخالفة أو اللوحة أو الاسم',
  },
  categoryNames: GROUND_NAMES,
  statusNames: DISPUTE_STATUS_NAMES,
  statusTones: DISPUTE_STATUS_TONES,
  OpenCase: DisputeCase,
  caseEndpoint: finesApi.endpoints.dispute,
});
