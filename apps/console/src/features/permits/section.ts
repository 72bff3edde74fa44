import {
  localise,
  PERMIT_NAMES,
  PERMIT_STATUS_NAMES,
  PERMIT_STATUS_TONES,
  PERMIT_TYPES,
  renewalCategory,
} from '@city/domain';
import { BadgeCheck } from 'lucide-react';
import { deskSection } from '../cases/index.ts';
import { DueRenewals, RenewalDeadline } from './due-renewals.tsx';
import { PermitCase } from './permit-case.tsx';
import { permitsApi } from './queries.ts';
import { texts } from './texts.ts';

const RENEWAL_NAMES = Object.fromEntries(
  PERMIT_TYPES.map((type) => [
    renewalCategory(type),
    localise((locale) => texts[locale].renewalOf(PERMIT_NAMES[type][locale])),
  ]),
);

export const permitsSection = deskSection({
  kind: 'permit',
  path: '/permits',
  icon: BadgeCheck,
  name: { en: 'Permits', ar: 'التصاريح' },
  title: { en: 'Permit applications', ar: 'طلبات التصاريح' },
  searchLabel: { en: 'Reference, plate or name', ar: 'الرقم المرجعي أو اللوحة أو الاسم' },
  categoryNames: { ...PERMIT_NAMES, ...RENEWAL_NAMES },
  statusNames: PERMIT_STATUS_NAMES,
  statusTones: PERMIT_STATUS_TONES,
  OpenCase: PermitCase,
  caseEndpoint: permitsApi.endpoints.application,
  Tools: DueRenewals,
  RowNote: RenewalDeadline,
});
