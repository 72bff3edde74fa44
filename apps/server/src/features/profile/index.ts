export { profileFeature } from './feature.ts';
export { readNationalId, readPayer } from './read-profile.ts';
export { saveIdentity } from './save-identity.ts';
