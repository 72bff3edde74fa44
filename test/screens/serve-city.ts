import { startCity } from '../support/start-city.ts';

const city = await startCity({ isLive: true });
process.once('disconnect', () => void city.stop());
process.send!(city.apiUrl);
