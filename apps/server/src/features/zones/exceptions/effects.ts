import type { TariffException } from '@city/contract';
import { isInScope, type Localised } from '@city/domain';
import { counted, ifAny } from '../../../platform/edits.ts';
import { EFFECTS } from '../effect-texts.ts';
import type { ZonePricing } from '../read-zones.ts';

const reaches = (exception: TariffException | undefined, zone: ZonePricing) =>
  exception !== undefined &&
  isInScope(exception, zone) &&
  (zone.isScheduled || exception.events.length > 0);

/** With no `after`, the exception is being removed. */
export function effectsOfException(
  { before, after }: Partial<Record<'before' | 'after', TariffException>>,
  allZones: ZonePricing[],
): Localised[] {
  const zones = allZones.filter(({ isRetired }) => !isRetired);
  const dropped = zones.filter((zone) => reaches(before, zone) && !reaches(after, zone)).length;
  if (!after) return [counted(EFFECTS.backToUsual, dropped)];

  const named = zones.filter((zone) => isInScope(after, zone));
  const scheduled = named.filter(({ isScheduled }) => isScheduled).length;
  const onHours = [
    counted(EFFECTS.otherHours, scheduled),
    ...ifAny(EFFECTS.leftOut, named.length - scheduled),
  ];
  return [
    ...(after.periods ? onHours : []),
    ...(after.events.length > 0 ? [counted(EFFECTS.eventRate, named.length)] : []),
    ...ifAny(EFFECTS.backToUsual, dropped),
  ];
}
