import { linkTo, type RenewalObstacle } from '@city/domain';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import IdCard from 'lucide-react-native/icons/id-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { asFailure, Loaded, useFailureText, useRefetchOnRevisit, useNow } from '../../api/index.ts';
import { commonTexts, useFormat, useTexts } from '../../i18n/index.ts';
import {
  EmptyState,
  Fact,
  Notice,
  RowGroup,
  Screen,
  Section,
  Skeleton,
  Text,
} from '../../ui/index.ts';
import { FineRow, orderFor } from '../fines/index.ts';
import { locationsLink } from '../locations/index.ts';
import { PayButton, PaymentMethod, RefusedNotice, useCheckout } from '../payments/index.ts';
import { NeedsEmiratesId } from '../profile/index.ts';
import { DeliveryChoice } from '../renewals/form-parts.ts';
import { Terms, useDelivery } from '../renewals/index.ts';
import { RenewalAlert } from './alerts.tsx';
import { LicenceCard } from './licence-card.tsx';
import { useLicenceQuery } from './queries.ts';
import { texts } from './texts.ts';
import { useFinesToPay } from './use-fines-to-pay.ts';

export function LicenceScreen() {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const { moment, money } = useFormat();
  const now = useNow();
  const explain = useFailureText();
  const query = useLicenceQuery();
  useRefetchOnRevisit(query);
  const [delivery, chooseDelivery] = useDelivery('Licence');

  const { licence, openRenewalId, isStale } = query.data ?? {};
  const { fines, finesFils, obstacle, isLoading } = useFinesToPay(licence);
  const canRenew = licence && delivery && !obstacle && !openRenewalId;
  const checkout = useCheckout(
    canRenew ? { product: 'licenceRenewal', delivery, finesFils } : undefined,
    ...fines.map(orderFor),
  );
  const tryAgain = {
    label: common.tryAgain,
    onPress: () => Promise.all([query.refetch(), checkout.priceAgain()]),
  };

  const hasNoId = query.isError && asFailure(query.error).code === 'emiratesIdRequired';
  const noLicence = (
    <EmptyState
      icon={IdCard}
      title={t.none}
      hint={explain({ code: 'noLicence' })}
      action={{
        label: t.drivingSchools,
        onPress: () => router.navigate(locationsLink('drivingSchool')),
      }}
    />
  );
  const blocked = obstacle && (isLoading ? <Skeleton /> : <Blocked by={obstacle} />);

  const details = licence && (
    <>
      {isStale && <Notice tone="warning" text={common.staleAsOf(moment(licence.readAt, now))} />}
      <LicenceCard licence={licence} />
      {openRenewalId ? <RenewalAlert id={openRenewalId} /> : blocked}
      {canRenew && fines.length > 0 && (
        <Section title={t.payFinesAndRenew}>
          <Text color="muted">{t.finesFirst}</Text>
          <RowGroup>
            {fines.map((fine) => (
              <FineRow key={fine.id} fine={fine} />
            ))}
          </RowGroup>
        </Section>
      )}
      {canRenew && (
        <>
          <DeliveryChoice card="Licence" delivery={delivery} onChange={chooseDelivery} />
          <Terms quote={checkout.quote}>
            {finesFils > 0 && <Fact label={t.fines} value={money(finesFils)} />}
          </Terms>
          <PaymentMethod />
        </>
      )}
    </>
  );

  return (
    <Screen
      title={t.renewal}
      onRefresh={query.refetch}
      footer={
        (canRenew || checkout.refusedOrder) && (
          <>
            {checkout.refusedOrder && <RefusedNotice />}
            {canRenew && <PayButton checkout={checkout} wayOn={checkout.failure && tryAgain} />}
          </>
        )
      }
    >
      {hasNoId ? <NeedsEmiratesId /> : <Loaded query={query}>{() => details ?? noLicence}</Loaded>}
    </Screen>
  );
}

const OBSTACLES = {
  eyeTestRequired: {
    icon: Eye,
    remedy: { label: 'eyeTestCentres', link: locationsLink('eyeTest') },
  },
  roadTestRequired: {
    icon: GraduationCap,
    remedy: { label: 'drivingSchools', link: locationsLink('drivingSchool') },
  },
  renewalTooEarly: { icon: CalendarClock, remedy: undefined },
  finesUnpaid: { icon: ReceiptText, remedy: { label: 'seeFines', link: linkTo('/fines') } },
} as const;

function Blocked({ by }: { by: RenewalObstacle }) {
  const t = useTexts(texts);
  const explain = useFailureText();
  const { icon, remedy } = OBSTACLES[by.code];
  const action = remedy && { label: t[remedy.label], onPress: () => router.navigate(remedy.link) };
  return (
    <EmptyState icon={icon} tone="warning" title={t.blocked} hint={explain(by)} action={action} />
  );
}
