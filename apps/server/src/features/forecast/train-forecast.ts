import { loadHistory } from './load-history.ts';
import { meanError, trainModel } from './model/model.ts';
import { publishForecasts } from './predict-occupancy.ts';
import type { Run } from './run.ts';
import { readModel, saveModel } from './stored-model.ts';

/** Held back from training, so that the new model and the old are judged on hours that neither has seen. */
const TRIAL_HOURS = 48;

export async function trainForecast(run: Run) {
  const history = await loadHistory(run);
  if (history.zones.length === 0) return { isReplaced: false };

  const trialStart = history.hourNow - TRIAL_HOURS;
  const candidate = trainModel(history, trialStart);
  const incumbent = await readModel(run.db);
  const newError = meanError(candidate, history, trialStart);
  const oldError = incumbent && meanError(incumbent, history, trialStart);

  const isReplaced = oldError === undefined || newError <= oldError;
  if (isReplaced) await saveModel(run.db, candidate, run.now);
  if (!incumbent) await publishForecasts(run, candidate, history);
  return { isReplaced, newError, oldError };
}
