import { DAY_MS } from '@city/domain';
import { sql } from 'kysely';
import { defineFeature } from '../../define-feature.ts';
import { addFingerprints } from './find-people.ts';
import { encryptedNationalIds } from './national-ids.ts';
import { refreshPerson } from './refresh-person.ts';
import { routes } from './routes.ts';

export { findByName, findByNationalId, selectPeople } from './find-people.ts';
export { maskNationalIds, readNationalId, requireNationalId } from './national-ids.ts';
export {
  hasNationalId,
  readOwnProfile,
  readProfile,
  selectPayer,
  type Payer,
} from './read-profile.ts';
export { refreshEligibility } from './refresh-person.ts';
export { saveIdentity } from './save-identity.ts';

export const profile = defineFeature({
  routes: [routes],
  schedules: [{ name: 'add-fingerprints', everyMs: DAY_MS, run: addFingerprints }],
  answers: {
    settings: {
      en: 'Your language, email, notifications and account are managed from your profile.',
      ar: 'يمكنك إدارة اللغة والبريد الإلكتروني والإشعارات وحسابك من ملفك الشخصي.',
    },
  },
  registryCopies: [refreshPerson],
  encryptedData: [encryptedNationalIds],
  personalData: {
    users: {
      rows: (userId) => sql`id = ${userId}`,
      withheld: ['encrypted_national_id', 'national_id_fingerprint', 'search_name'],
    },
  },
});
