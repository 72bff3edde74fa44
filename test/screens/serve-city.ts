import { startCity } from '../support/start-city.ts';

const city = await startCity({ isLive: true });
// Both platforms' tests share the city, and a fine can be paid only once.
const { vehicles, fines } = city.standIns.people.byKey('fined')!;
for (const platform of ['ios', 'android'])
  await city.standIns.people.invent({ vehicles, fines, key: `fined-${platform}` });

process.once('disconnect', () => void city.stop());
process.send!(city.apiUrl);
