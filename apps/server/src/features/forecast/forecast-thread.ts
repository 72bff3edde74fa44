import { openDatabase } from '../../platform/database/connection.ts';
import { createLog } from '../../platform/log.ts';
import { predictOccupancy } from './predict-occupancy.ts';
import type { Run } from './run.ts';
import { trainForecast } from './train-forecast.ts';

export interface ThreadRequest extends Omit<Run, 'db'> {
  work: 'train' | 'predict';
  databaseUrl: string;
}

export default async function runInThread({
  work,
  databaseUrl,
  ...run
}: ThreadRequest): Promise<object> {
  const { db, pool } = openDatabase(databaseUrl, createLog('warn'), { size: 1 });
  try {
    return await (work === 'train' ? trainForecast : predictOccupancy)({ ...run, db });
  } finally {
    await pool.end();
  }
}
