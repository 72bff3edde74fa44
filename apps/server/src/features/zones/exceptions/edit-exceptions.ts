import type { InputOf, TariffException } from '@city/contract';
import type { Context } from '../../../platform/context.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { applyEdit, type Editor } from '../../../platform/edits.ts';
import { found } from '../../../platform/refusal.ts';
import { audit } from '../../audit/index.ts';
import { describeException } from '../describe-changes.ts';
import { listZonePricings } from '../read-zones.ts';
import { inZonesTransaction } from '../zones-transaction.ts';
import { checkException, readTargets } from './check-exception.ts';
import { effectsOfException } from './effects.ts';
import { saveExceptions } from './import-exceptions.ts';
import { listExceptions } from './read-exceptions.ts';

type Request = Editor & InputOf<'PUT /v1/staff/tariff-exceptions/:id'>;

const findException = async (tx: Database, id: string) =>
  (await listExceptions(tx)).find((one) => one.id === id);

const inWords = (exception: TariffException) => describeException({ after: exception });

export function saveException({ db, clock }: Context, request: Request) {
  return inZonesTransaction(db, async (tx) => {
    const [{ staffId }, now] = [request, clock.now()];
    const after = checkException(request, await readTargets(tx, now));
    const before = await findException(tx, after.id);
    return applyEdit(request, {
      stored: before,
      current: before && inWords(before),
      effects: effectsOfException({ before, after }, await listZonePricings(tx, now)),
      async save() {
        await saveExceptions(tx, [after]);
        const details = inWords(after);
        await audit(tx, { staffId, now, action: 'holidaySaved', subject: '', details });
      },
    });
  });
}

export function removeException({ db, clock }: Context, request: Omit<Request, 'body'>) {
  return inZonesTransaction(db, async (tx) => {
    const [{ staffId, params }, now] = [request, clock.now()];
    const before = found(await findException(tx, params.id));
    const details = inWords(before);
    return applyEdit(request, {
      stored: before,
      current: details,
      effects: effectsOfException({ before }, await listZonePricings(tx, now)),
      async save() {
        await tx.deleteFrom('tariff_exceptions').where('id', '=', before.id).execute();
        await audit(tx, { staffId, now, action: 'holidayRemoved', subject: '', details });
      },
    });
  });
}
