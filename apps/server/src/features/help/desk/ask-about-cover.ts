import type { Sighting } from '@city/contract';
import { isPlate, normalisePlate } from '@city/domain';
import { Refusal } from '../../../platform/refusal.ts';
import { audit } from '../../audit/index.ts';
import { readVerdictAt } from '../../enforcement/index.ts';
import { requireKnownZone } from '../../zones/index.ts';
import type { HelpContext } from '../context.ts';
import { tokenOfPlate } from './people.ts';

export async function askAboutCover(context: HelpContext, staffId: string, typed: Sighting) {
  const { db, clock } = context;
  if (!isPlate(typed.plate)) throw new Refusal('invalidPlate');
  const [plate, zoneId] = [normalisePlate(typed.plate), await requireKnownZone(db, typed.zoneId)];
  await audit(db, {
    staffId,
    now: clock.now(),
    action: 'coverAsked',
    subject: tokenOfPlate(context, plate),
  });

  const { cover, paidElsewhere } = await readVerdictAt(context, {
    plate,
    zoneId,
    at: new Date(typed.at),
  });
  // Beside the day on which it was granted, a permit's end would give away its type.
  return { cover: cover?.kind === 'permit' ? { ...cover, until: null } : cover, paidElsewhere };
}
