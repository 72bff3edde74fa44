import { defineService, oneOf } from '../define-service.ts';
import { PERMIT_TYPES } from './rules.ts';

export const permits = defineService({
  screens: {
    '/permits': [],
    '/permits/apply': ['draft', 'type'],
    '/permits/vehicles/:id': [],
    '/permits/:id': [],
  },
  entrances: {
    permits: {
      group: 'parking',
      concepts: ['permit', 'renew', 'status', 'change'],
      onlyShows: true,
      name: { en: 'My permits', ar: 'تصاريحي' },
      summary: {
        en: 'Follow, move, renew or cancel a permit',
        ar: 'متابعة تصريح أو نقله أو تجديده أو إلغاؤه',
      },
    },
    applyForPermit: {
      group: 'parking',
      concepts: ['permit', 'apply', 'determination', 'senior', 'resident', 'commercial', 'parking'],
      name: { en: 'Apply for a permit', ar: 'طلب تصريح' },
      summary: {
        en: 'Resident, commercial, senior or people of determination',
        ar: 'للسكان والمنشآت وكبار المواطنين وأصحاب الهمم',
      },
    },
  },
  transactionKinds: {
    permit: { name: { en: 'Permit', ar: 'تصريح' }, initialVatPercent: 5, concepts: ['permit'] },
  },
  fees: {
    residentPermitFeeFils: {
      unit: 'fils',
      initial: null,
      name: { en: 'Resident permit fee', ar: 'رسوم تصريح السكان' },
    },
    commercialPermitFeeFils: {
      unit: 'fils',
      initial: null,
      name: { en: 'Commercial permit fee', ar: 'رسوم التصريح التجاري' },
    },
    residentPermitTermMonths: {
      unit: 'months',
      initial: 12,
      name: { en: 'Resident permit term', ar: 'مدة تصريح السكان' },
    },
    commercialPermitTermMonths: {
      unit: 'months',
      initial: 12,
      name: { en: 'Commercial permit term', ar: 'مدة التصريح التجاري' },
    },
    determinationPermitTermMonths: {
      unit: 'months',
      initial: 36,
      name: { en: 'People of determination permit term', ar: 'مدة تصريح أصحاب الهمم' },
    },
    seniorPermitTermMonths: {
      unit: 'months',
      initial: 60,
      name: { en: 'Senior citizen permit term', ar: 'مدة تصريح كبار المواطنين' },
    },
  },
  actions: { 'permit.apply': { type: oneOf(PERMIT_TYPES) }, 'permit.list': {} },
  helpTopics: ['permits'],
  auditActions: {
    permitApproved: { en: 'Approved a permit', ar: 'الموافقة على تصريح' },
    permitRejected: { en: 'Rejected a permit', ar: 'رفض تصريح' },
  },
  caseKinds: ['permit'],
  documentKinds: ['permit'],
  deletionObstacles: ['permit', 'review'],
});
