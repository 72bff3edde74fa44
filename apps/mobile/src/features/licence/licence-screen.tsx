import type { Quote } from '@city/contract';
import { renewalObstacle, type RenewalObstacle } from '@city/domain';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import IdCard from 'lucide-react-native/icons/id-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { asFailure, Loaded, serverNow, useFailureText } from '../../api/index.ts';
import { commonTexts, useFormat, useTexts } from '../../i18n/index.ts';
import { EmptyState, Fact, Notice, RowGroup, Screen } from '../../ui/index.ts';
import { locationsLink } from '../locations/index.ts';
import { PayButton, PaymentMethod, useCheckout } from '../payments/index.ts';
import { RenewalAlert } from './alerts.tsx';
import { DeliveryChoice } from './delivery-choice.tsx';
import { LicenceCard } from './licence-card.tsx';
import { useLicenceQuery } from './queries.ts';
import { texts } from './texts.ts';
import { useDelivery } from './use-delivery.ts';

export function LicenceScreen() {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const { moment } = useFormat();
  const explain = useFailureText();
  const query = useLicenceQuery();
  const [delivery, chooseDelivery] = useDelivery();

  const { licence, openRenewalId, isStale } = query.data ?? {};
  const obstacle = licence && renewalObstacle(licence, serverNow());
  const canRenew = licence && delivery && !obstacle && !openRenewalId;
  const checkout = useCheckout(canRenew ? { product: 'licenceRenewal', delivery } : undefined);
  const tryAgain = {
    label: common.tryAgain,
    onPress: () => Promise.all([query.refetch(), checkout.priceAgain()]),
  };

  const hasNoId = query.isError && asFailure(query.error).code === 'emiratesIdRequired';
  const noLicence = (
    <EmptyState
      icon={IdCard}
      title={t.none}
      hint={explain(hasNoId ? query.error : { code: 'noLicence' })}
    />
  );
  const details = licence && (
    <>
      {isStale && (
        <Notice tone="warning" text={common.staleAsOf(moment(licence.readAt, serverNow()))} />
      )}
      <LicenceCard licence={licence} />
      {openRenewalId ? <RenewalAlert id={openRenewalId} /> : obstacle && <Blocked by={obstacle} />}
      {canRenew && (
        <>
          <DeliveryChoice delivery={delivery} onChange={chooseDelivery} />
          {checkout.quote && <Terms {...checkout.quote} />}
          <PaymentMethod />
        </>
      )}
    </>
  );

  return (
    <Screen
      title={t.renewal}
      onRefresh={query.refetch}
      footer={canRenew && <PayButton checkout={checkout} wayOn={checkout.failure && tryAgain} />}
    >
      {hasNoId ? noLicence : <Loaded query={query}>{() => details ?? noLicence}</Loaded>}
    </Screen>
  );
}

const OBSTACLES = {
  eyeTestRequired: { icon: Eye, remedy: { label: 'eyeTestCentres', at: 'eyeTest' } },
  roadTestRequired: {
    icon: GraduationCap,
    remedy: { label: 'drivingSchools', at: 'drivingSchool' },
  },
  renewalTooEarly: { icon: CalendarClock, remedy: undefined },
  finesUnpaid: { icon: ReceiptText, remedy: undefined },
} as const;

function Blocked({ by }: { by: RenewalObstacle }) {
  const t = useTexts(texts);
  const explain = useFailureText();
  const { icon, remedy } = OBSTACLES[by.code];
  const action = remedy && {
    label: t[remedy.label],
    onPress: () => router.navigate(locationsLink(remedy.at)),
  };
  return (
    <EmptyState icon={icon} tone="warning" title={t.blocked} hint={explain(by)} action={action} />
  );
}

function Terms({ item }: Quote) {
  const t = useTexts(texts);
  const { money, date } = useFormat();
  if (item.product !== 'licenceRenewal') return null;
  return (
    <RowGroup>
      <Fact label={t.newExpiry} value={date(item.newExpiry)} />
      <Fact label={t.renewalFee} value={money(item.feeFils)} />
      {item.lateFeeFils > 0 && <Fact label={t.lateFee} value={money(item.lateFeeFils)} />}
      {item.deliveryFeeFils > 0 && <Fact label={t.delivery} value={money(item.deliveryFeeFils)} />}
    </RowGroup>
  );
}
