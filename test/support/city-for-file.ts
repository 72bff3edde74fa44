import { afterAll, afterEach } from 'vitest';
import { startCity } from './start-city.ts';

/** One city for a test file. Its tests keep apart by each signing in as a new person. */
export async function cityForFile(options?: Parameters<typeof startCity>[0]) {
  const city = await startCity(options);
  afterEach(() => city.standIns.availability.reset());
  afterAll(() => city.stop());
  return city;
}
