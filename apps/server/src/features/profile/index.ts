export { profileFeature } from './feature.ts';
export { readNationalId, readPayer, readProfile, requireNationalId } from './read-profile.ts';
export { saveEligibility, saveIdentity } from './save-identity.ts';
