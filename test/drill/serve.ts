import { addMs } from '@city/domain';
import { connectServices } from '../../apps/server/src/integrations/index.ts';
import { readSettings } from '../../apps/server/src/platform/settings.ts';
import { start, type Role } from '../../apps/server/src/start.ts';

// One production server process, on a clock that the drill can move.
const [role, firstOffsetMs] = process.argv.slice(2);
let offsetMs = Number(firstOffsetMs);
process.on('message', (ms: number) => (offsetMs = ms)).on('disconnect', () => process.exit());

const settings = readSettings(process.env);
await start({
  settings,
  clock: { now: () => addMs(new Date(), offsetMs) },
  services: connectServices(settings),
  roles: [role as Role],
});
process.send!('ready');
