import type { Meter } from './meter.ts';
import { durationsUpTo, minutesLeftToBuy, PARKING_STEP_MINUTES } from './rules.ts';

interface Session {
  durationMinutes: number;
  feeFils: number;
  meter: Meter | null;
}

interface Circumstances {
  /** Each prices so many minutes from the session's start. */
  formerPriceOf: (minutes: number) => number;
  priceOf: (minutes: number) => number;
  maxMinutes: number;
  /** The former prices explain the fee, which they do not once a permit that lowered it is gone. */
  isFeeExplained?: boolean;
  /** A plate check has relied on the session. */
  wasChecked: boolean;
  hasSpentRefunds: boolean;
}

/** What stays charged whatever the new price is, so that a correction cannot be used to dodge a fine. */
function leastCharge(
  { feeFils, meter }: Session,
  { formerPriceOf, wasChecked, hasSpentRefunds }: Circumstances,
) {
  const firstStepFils =
    meter?.feesFils[0] ?? Math.min(feeFils, formerPriceOf(PARKING_STEP_MINUTES));
  if (hasSpentRefunds)
    return { reason: 'dailyLimit', amountFils: meter ? firstStepFils : feeFils } as const;
  return { reason: 'checked', amountFils: wasChecked ? firstStepFils : 0 } as const;
}

/** What becomes of a session's time and money when it moves. A duration of 0 ends it. */
export function priceCorrection(session: Session, circumstances: Circumstances) {
  const { formerPriceOf, priceOf, maxMinutes } = circumstances;
  const minutes = Math.min(session.durationMinutes, minutesLeftToBuy(maxMinutes, 0));
  const priceFils = priceOf(minutes);
  const least = leastCharge(session, circumstances);

  if (session.meter) {
    const {
      heldFils,
      feesFils: [formerFirstFils = 0],
    } = session.meter;
    // The hold cannot grow, so in a dearer zone it lasts for less time.
    const feesFils = durationsUpTo(priceFils > 0 ? minutes : 0)
      .map((each) => Math.max(priceOf(each), least.amountFils))
      .filter((fils) => fils <= heldFils);
    const [firstFils = least.amountFils, ...laterFils] = feesFils;
    return {
      priceFils,
      durationMinutes: feesFils.length * PARKING_STEP_MINUTES,
      differenceFils: 0,
      kept:
        least.amountFils > (feesFils.length > 0 ? priceOf(PARKING_STEP_MINUTES) : 0) ? least : null,
      meter: { heldFils, feesFils: [firstFils, ...laterFils] },
      isRefunding: firstFils < formerFirstFils,
    };
  }

  // The fee was quoted a little before the session began, so like prices must not make a difference.
  const isAlike =
    circumstances.isFeeExplained &&
    priceFils > 0 &&
    priceFils === formerPriceOf(session.durationMinutes);
  const dueFils = isAlike ? session.feeFils : priceFils;
  const differenceFils = Math.max(dueFils, least.amountFils) - session.feeFils;
  return {
    priceFils: dueFils,
    durationMinutes: priceFils > 0 ? minutes : 0,
    differenceFils,
    kept: least.amountFils > dueFils ? least : null,
    meter: null,
    isRefunding: differenceFils < 0,
  };
}
