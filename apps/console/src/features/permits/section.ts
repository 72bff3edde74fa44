import { PERMIT_NAMES, PERMIT_STATUS_NAMES, PERMIT_STATUS_TONES } from '@city/domain';
import { BadgeCheck } from 'lucide-react';
import { deskSection } from '../cases/index.ts';
import { PermitCase } from './permit-case.tsx';

export const permitsSection = deskSection({
  kind: 'permit',
  path: '/permits',
  icon: BadgeCheck,
  name: { en: 'Permits', ar: 'التصاريح' },
  title: { en: 'Permit applications', ar: 'طلبات التصاريح' },
  searchLabel: { en: 'Reference, plate or name', ar: 'الرقم المرجعي أو اللوحة أو الاسم' },
  categoryNames: PERMIT_NAMES,
  statusNames: PERMIT_STATUS_NAMES,
  statusTones: PERMIT_STATUS_TONES,
  OpenCase: PermitCase,
});
