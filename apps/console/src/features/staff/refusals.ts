import type { Explanations } from '@city/client';

export const refusals = {
  invalidWorkEmail: { en: 'That is not an email address.', ar: 'هذا ليس عنوان بريد إلكتروني.' },
  staffAlreadyAdded: {
    en: 'This address is already on the list. Change its roles there.',
    ar: 'هذا العنوان موجود في القائمة. غيّر أدواره منها.',
  },
  lastAdministrator: {
    en: 'Make someone else an administrator first.',
    ar: 'عيّن مسؤول نظام آخر أولًا.',
  },
} satisfies Partial<Explanations>;
