import { fitDuration, LONGEST_STAY_MINUTES } from '@city/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { Loaded, useNow } from '../../../api/index.ts';
import { useFormat, useTexts } from '../../../i18n/index.ts';
import { Fact, RowGroup, Screen, useLinkParam } from '../../../ui/index.ts';
import { PayButton, PaymentMethod } from '../../payments/index.ts';
import { parkAgainLink } from '../links.ts';
import { useParkingSessionQuery } from '../queries.ts';
import { StaySummary } from '../stay-summary.tsx';
import { texts } from '../texts.ts';
import { DurationPicker } from './duration-picker.tsx';
import { FeeCard } from './fee-card.tsx';
import { FreeExtension, useFreeExtension } from './free-extension.tsx';
import { useStayCheckout } from './use-stay-checkout.ts';

export function ExtendScreen() {
  const t = useTexts(texts);
  const format = useFormat();
  const now = useNow();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useParkingSessionQuery({ params: { id } });
  const [minutes, chooseMinutes] = useLinkParam('minutes');
  const durationMinutes = fitDuration(Number(minutes) || 0, LONGEST_STAY_MINUTES);
  const checkout = useStayCheckout({ product: 'parkingExtension', sessionId: id, durationMinutes });

  const lapsed = checkout.failure?.code === 'sessionNotActive' ? query.currentData : undefined;
  const wayOn = lapsed && {
    label: t.parkAgain(format.code(lapsed.zone.id)),
    onPress: () => router.replace(parkAgainLink(lapsed)),
  };
  const freeExtension = useFreeExtension(query.currentData);
  const isFree =
    checkout.quote?.amountFils === 0 && !checkout.quote.nothingToPay && !checkout.isPaying;
  const footer =
    query.currentData &&
    (isFree ? (
      <FreeExtension
        extension={freeExtension}
        minutes={durationMinutes}
        onRefused={checkout.priceAgain}
      />
    ) : (
      <PayButton checkout={checkout} wayOn={wayOn} />
    ));

  return (
    <Screen title={t.extendTitle} footer={footer}>
      <Loaded query={query}>
        {(session) => (
          <>
            <RowGroup>
              <StaySummary item={session} />
              {!lapsed && (
                <Fact label={t.nowPaidUntil} value={format.moment(session.endsAt, now)} />
              )}
            </RowGroup>
            {/* It goes past what is left, so that the refusal can say why. */}
            {!lapsed && (
              <DurationPicker
                minutes={durationMinutes}
                maxMinutes={session.zone.maxMinutes}
                session={session}
                onChange={chooseMinutes}
              />
            )}
            {!lapsed && checkout.quote?.amountFils !== 0 && <PaymentMethod />}
            {checkout.quote && <FeeCard quote={checkout.quote} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
