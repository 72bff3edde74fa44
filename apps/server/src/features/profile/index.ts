export { profileFeature } from './feature.ts';
export { maskNationalIds, readNationalId, requireNationalId } from './national-ids.ts';
export { hasNationalId, readOwnProfile, readPayer, readProfile } from './read-profile.ts';
export { saveEligibility, saveIdentity } from './save-identity.ts';
