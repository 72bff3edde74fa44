import { readArguments, type AdminCommand } from '../../platform/admin-command.ts';
import { OperatorError } from '../../platform/operator-error.ts';
import { readZoneTariff } from '../zones/index.ts';

export const setAppShareCommand: AdminCommand = {
  name: 'set-app-share',
  usage: 'ZONE --share (FRACTION | city)',
  async run({ db, clock }, args) {
    const { operand, values } = readArguments(this, args, { share: { type: 'string' } });
    const { zone } = await readZoneTariff(db, operand, clock.now());
    if (values.share === 'city') {
      await db.deleteFrom('zone_app_shares').where('zone_id', '=', zone.id).execute();
      return `${zone.id} uses the city’s share from the next forecast.`;
    }

    const share = Number(values.share);
    if (!(share >= 0.001 && share <= 1))
      throw new OperatorError('--share must be a fraction from 0.001 to 1, or "city".');
    await db
      .insertInto('zone_app_shares')
      .values({ zone_id: zone.id, share })
      .onConflict((conflict) => conflict.column('zone_id').doUpdateSet({ share }))
      .execute();
    return `${zone.id} uses a share of ${share} from the next forecast.`;
  },
};
