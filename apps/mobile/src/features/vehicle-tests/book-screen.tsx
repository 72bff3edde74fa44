import { canCancelTest, cancelDeadline } from '@city/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect } from 'react';
import { Loaded, useByServerClock } from '../../api/index.ts';
import { commonTexts, useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import {
  IconTile,
  LinkButton,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  Text,
  useLinkParam,
} from '../../ui/index.ts';
import { PayButton, PaymentMethod, useCheckout } from '../payments/index.ts';
import { useLinkedVehicleChoice, VehicleChoiceRow } from '../vehicles/index.ts';
import { BookingCard } from './cards.tsx';
import { CentreList } from './centre-list.tsx';
import {
  useBookingsQuery,
  useFreeDaysQuery,
  useOtherTestsQuery,
  useTestCentresQuery,
} from './queries.ts';
import { SlotPicker } from './slot-picker.tsx';
import { texts } from './texts.ts';

export function BookScreen() {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const locale = useLocale();
  const vehicleChoice = useLinkedVehicleChoice();
  const [centreId, setCentreId] = useLinkParam('centre');
  const [linkedSlot = '', chooseSlot] = useLinkParam('slot');
  const centre = useTestCentresQuery().data?.find(({ id }) => id === centreId);
  const slot = new Date(linkedSlot).toJSON() === linkedSlot ? linkedSlot : undefined;
  const chooseCentre = (id: string | undefined) => {
    chooseSlot(undefined);
    setCentreId(id);
  };
  const freeDays = useFreeDaysQuery(centre ? { params: { id: centre.id } } : skipToken);

  const vehicleId = vehicleChoice.vehicle?.id;
  const coming = useBookingsQuery().data?.find(
    (one) => one.vehicleId === vehicleId && one.status === 'booked',
  );
  const checkout = useCheckout(
    vehicleId && centre && slot && !coming
      ? { product: 'vehicleTest', vehicleId, centreId: centre.id, slot }
      : undefined,
  );

  const { refetch } = freeDays;
  const isGone =
    checkout.failure?.code === 'slotTaken' || checkout.failure?.code === 'slotNotOffered';
  useEffect(() => {
    if (slot && isGone) void refetch();
  }, [slot, isGone, refetch]);

  const footer = centre && !coming && (
    <>
      {/* Asked anew for each time, and kept beside Pay. */}
      {slot && vehicleId && <OtherTests key={slot} vehicleId={vehicleId} slot={slot} />}
      {slot && !isGone && <SlotTerms slot={slot} />}
      {slot && !vehicleId && <Notice tone="warning" text={t.vehicleNeeded} />}
      <PayButton checkout={checkout} />
    </>
  );
  const choices = centre ? (
    <>
      <Loaded query={freeDays}>
        {(days) => <SlotPicker days={days} slot={slot} onChange={chooseSlot} />}
      </Loaded>
      <PaymentMethod />
    </>
  ) : (
    <CentreList onChoose={({ id }) => chooseCentre(id)} />
  );

  return (
    <Screen title={t.book} footer={footer}>
      <RowGroup>
        <VehicleChoiceRow choice={vehicleChoice} />
        {centre && !coming && (
          <ListRow
            leading={<IconTile of={Wrench} />}
            title={centre.name[locale]}
            trailing={
              <LinkButton
                label={common.change}
                spokenLabel={t.changeCentre}
                onPress={() => chooseCentre(undefined)}
              />
            }
          />
        )}
      </RowGroup>
      {vehicleId !== undefined && !(slot && footer) && <OtherTests vehicleId={vehicleId} />}
      {coming && <Notice tone="primary" text={t.oneAtATime} />}
      {coming ? <BookingCard booking={coming} /> : choices}
    </Screen>
  );
}

/** Warns a vehicle's owner that someone else, such as its driver, has booked it a test. */
function OtherTests({ vehicleId, slot }: { vehicleId: string; slot?: string }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { dateTime } = useFormat();
  const { currentData: others = [] } = useOtherTestsQuery({ params: { id: vehicleId } });
  const other = others.find((test) => test.slot === slot) ?? others[0];
  if (!other) return null;
  return (
    <Notice
      tone="warning"
      text={t.bookedByAnother(dateTime(other.slot), other.centre.name[locale])}
    />
  );
}

function SlotTerms({ slot }: { slot: string }) {
  const t = useTexts(texts);
  const { dateTime } = useFormat();
  const canCancel = useByServerClock((now) => canCancelTest(slot, now));
  return (
    <>
      <Text variant="strong" centred>
        {dateTime(slot)}
      </Text>
      {canCancel ? (
        <Text variant="caption" centred>
          {t.cancelBy(dateTime(cancelDeadline(slot)))}
        </Text>
      ) : (
        <Notice tone="warning" text={t.cannotBeCancelled} />
      )}
    </>
  );
}
