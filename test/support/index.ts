export { linkToll, newNumber, newRider } from './account-holders.ts';
export { createApiClient } from './api-client.ts';
export { chargesFor, extension, newDriver, returningDriver } from './drivers.ts';
export { followRedirect, submitForm } from './pages.ts';
export { runAdmin, writeTemporaryFile } from './admin.ts';
export { raceAtUserLock } from './race.ts';
export { cityForFile } from './city-for-file.ts';
export { authorize, RETURN_URL, signIn } from './users.ts';
export { zoneFeature, zoneFile } from './zone-files.ts';
