import { accountAnswers } from './accounts.ts';
import { saying, type Answers } from './answer.ts';
import { drivingAnswers } from './driving.ts';
import { parkingAnswers } from './parking.ts';
import { permitAnswers } from './permits.ts';
import { reportAnswers } from './reports.ts';

export type { Sources } from './answer.ts';

export const ANSWERS: Answers = {
  ...parkingAnswers,
  ...permitAnswers,
  ...drivingAnswers,
  ...accountAnswers,
  ...reportAnswers,
  documents: saying({
    en: 'Your licence, registrations, permits and receipts are in Documents. Each can be shared as a PDF.',
    ar: 'رخصتك وملكيات مركباتك وتصاريحك وإيصالاتك في المستندات، ويمكنك مشاركة أي منها.',
  }),
  locations: saying({
    en: 'You can see them on the map, with their hours and directions.',
    ar: 'تجدها على الخريطة مع أوقات العمل والاتجاهات.',
  }),
  history: saying({
    en: 'History has every payment, with its receipt and each month’s total.',
    ar: 'في السجل كل مدفوعاتك مع إيصالاتها ومجموع كل شهر.',
  }),
  'vehicle.add': saying({
    en: 'Choose a vehicle registered to you, or type any plate.',
    ar: 'اختر مركبة مسجّلة باسمك، أو أدخل أي لوحة.',
  }),
  settings: saying({
    en: 'Your language, email, notifications and account are managed from your profile.',
    ar: 'يمكنك إدارة اللغة والبريد الإلكتروني والإشعارات وحسابك من ملفك الشخصي.',
  }),
};
