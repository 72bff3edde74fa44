import type { Database } from '../../platform/database/connection.ts';
import { MODEL_VERSION, type Model } from './model/model.ts';

export async function readModel(db: Database): Promise<Model | undefined> {
  return (
    await db
      .selectFrom('forecast_model')
      .select('model')
      .where('version', '=', MODEL_VERSION)
      .executeTakeFirst()
  )?.model;
}

export async function saveModel(db: Database, model: Model, now: Date): Promise<void> {
  const row = { version: MODEL_VERSION, trained_at: now, model: JSON.stringify(model) };
  await db
    .insertInto('forecast_model')
    .values(row)
    .onConflict((conflict) => conflict.constraint('forecast_model_pkey').doUpdateSet(row))
    .execute();
}
