export { profileFeature } from './feature.ts';
export { maskNationalIds, readNationalId, requireNationalId } from './national-ids.ts';
export {
  hasNationalId,
  readOwnProfile,
  readProfile,
  selectPayer,
  type Payer,
} from './read-profile.ts';
export { saveEligibility, saveIdentity } from './save-identity.ts';
