import type { CorrectionPlan, ParkingSession } from '@city/contract';
import { addMinutes } from '@city/domain';
import { useNow } from '../../../api/index.ts';
import { useFormat, useTexts } from '../../../i18n/index.ts';
import { Fact, ListRow, Notice, RowGroup } from '../../../ui/index.ts';
import { HoldCard } from '../metered/hold-card.tsx';
import { correctionTexts } from './texts.ts';

/** What a correction would do to the session's time and money. */
export function PlanCard({ session, plan }: { session: ParkingSession; plan: CorrectionPlan }) {
  const t = useTexts(correctionTexts);
  const { duration, money, moment } = useFormat();
  const now = useNow();
  const { durationMinutes, priceFils, differenceFils, kept, meter } = plan;
  const end = moment(addMinutes(session.startsAt, durationMinutes), now);

  function timeText() {
    if (durationMinutes === 0) return priceFils === 0 ? t.free : t.holdTooSmall;
    return (meter ? t.limitShortened : t.shortened)(end);
  }

  return (
    <>
      {durationMinutes < session.durationMinutes ? (
        <Notice tone={priceFils === 0 ? 'good' : 'warning'} text={timeText()} />
      ) : (
        <RowGroup>
          <ListRow title={(meter ? t.limitStays : t.endStays)(end)} detail={t.addsNoTime} />
        </RowGroup>
      )}
      {kept && <Notice tone="warning" text={t.kept[kept.reason](money(kept.amountFils))} />}
      {meter && durationMinutes > 0 && <HoldCard {...meter} />}
      {differenceFils !== 0 && (
        <RowGroup>
          {priceFils > 0 && (
            <Fact label={t.price(duration(durationMinutes))} value={money(priceFils)} />
          )}
          <Fact label={t.paid} value={money(session.feeFils)} />
          <Fact
            label={differenceFils > 0 ? t.toPay : t.toReturn}
            value={money(Math.abs(differenceFils))}
          />
        </RowGroup>
      )}
    </>
  );
}
