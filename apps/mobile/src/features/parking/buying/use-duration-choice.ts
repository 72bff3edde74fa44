import {
  FEE_SETTINGS,
  fitDuration,
  minutesLeftToBuy,
  normaliseDigits,
  PARKING_STEP_MINUTES,
} from '@city/domain';
import { useLinkParam } from '../../../ui/index.ts';
import { useFeesQuery } from '../../fees/index.ts';

const USUAL_LIMIT_MINUTES = 240;

/** A fixed time, or the limit of "Until I leave". Each keeps its own length in the link. */
export function useDurationChoice(zoneMaxMinutes: number, usualMinutes: number) {
  const [minutes = '', chooseMinutes] = useLinkParam('minutes');
  const [limit = '', chooseLimit] = useLinkParam('limit');
  const longestLimit =
    useFeesQuery().data?.longestMeteredMinutes ?? FEE_SETTINGS.longestMeteredMinutes.initial;
  const offersMeter = longestLimit >= PARKING_STEP_MINUTES;
  const isMetered = Number(limit) > 0;
  const maxMinutes = minutesLeftToBuy(
    isMetered && offersMeter ? Math.min(zoneMaxMinutes, longestLimit) : zoneMaxMinutes,
    0,
  );
  return {
    isMetered,
    offersMeter,
    maxMinutes,
    minutes: fitDuration(
      Number(isMetered ? limit : normaliseDigits(minutes)) || usualMinutes,
      maxMinutes,
    ),
    choose: isMetered ? chooseLimit : chooseMinutes,
    chooseMeter: (isWanted: boolean) =>
      chooseLimit(isWanted ? Number(limit) || USUAL_LIMIT_MINUTES : 0),
  };
}
