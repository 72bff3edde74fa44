import { fitDuration, LONGEST_STAY_MINUTES } from '@city/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { Loaded, serverNow } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Fact, RowGroup, Screen, useLinkParam } from '../../ui/index.ts';
import { PayButton, PaymentMethod, useCheckout } from '../payments/index.ts';
import { DurationPicker } from './duration-picker.tsx';
import { FeeCard } from './fee-card.tsx';
import { parkAgainLink } from './links.ts';
import { useParkingSessionQuery } from './queries.ts';
import { StaySummary } from './stay-summary.tsx';
import { texts } from './texts.ts';

export function ExtendScreen() {
  const t = useTexts(texts);
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useParkingSessionQuery({ params: { id } });
  const [minutes, chooseMinutes] = useLinkParam('minutes');
  const durationMinutes = fitDuration(Number(minutes) || 0, LONGEST_STAY_MINUTES);
  const checkout = useCheckout({ product: 'parkingExtension', sessionId: id, durationMinutes });

  const lapsed = checkout.failure?.code === 'sessionNotActive' ? query.currentData : undefined;
  const wayOn = lapsed && {
    label: t.parkAgain(format.code(lapsed.zone.id)),
    onPress: () => router.replace(parkAgainLink(lapsed)),
  };

  return (
    <Screen
      title={t.extendTitle}
      footer={query.currentData && <PayButton checkout={checkout} wayOn={wayOn} />}
    >
      <Loaded query={query}>
        {(session) => (
          <>
            <RowGroup>
              <StaySummary item={session} />
              <Fact label={t.nowPaidUntil} value={format.moment(session.endsAt, serverNow())} />
            </RowGroup>
            {/* It goes past what is left, so that the refusal can say why. */}
            {!lapsed && (
              <DurationPicker
                minutes={durationMinutes}
                maxMinutes={session.zone.maxMinutes}
                from={session.endsAt}
                onChange={chooseMinutes}
              />
            )}
            {!lapsed && !checkout.quote?.nothingToPay && <PaymentMethod />}
            {checkout.quote && <FeeCard quote={checkout.quote} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
