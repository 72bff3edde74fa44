import type { Fine } from '@city/contract';
import {
  DAY_MS,
  isWithOfficer,
  linkTo,
  msBetween,
  PLATE_KEY_PATTERN,
  plateKey,
  plateOfKey,
  serviceName,
} from '@city/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type PropsWithChildren } from 'react';
import { asFailure, Loaded, useNow } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import {
  EmptyState,
  LinkButton,
  ListRow,
  PlateView,
  RowGroup,
  Screen,
  Section,
  Text,
  useLinkParam,
} from '../../ui/index.ts';
import { PaymentMethod } from '../payments/index.ts';
import { NeedsEmiratesId } from '../profile/index.ts';
import { FineRow } from './fine-row.tsx';
import { FinesToPay, useTicks } from './fines-to-pay.tsx';
import { listTexts } from './list-texts.ts';
import { CancellationCard, SavedNotice } from './notices.tsx';
import { useFines, usePayFooter } from './use-fines.tsx';

const CANCELLATION_SHOWN_MS = 7 * DAY_MS;
const ROWS_AT_A_TIME = 10;

const isUnpaid = ({ status }: Fine) => status === 'unpaid';

const isLatelyCancelled = ({ cancelReason, cancelledAt }: Fine, now: Date) =>
  cancelReason && msBetween(cancelledAt ?? now, now) < CANCELLATION_SHOWN_MS;

export function FinesScreen() {
  const t = useTexts(listTexts);
  const now = useNow();
  const query = useFines();
  const [linkedPlate = '', setLinkedPlate] = useLinkParam('plate');
  const plate = PLATE_KEY_PATTERN.test(linkedPlate) ? plateOfKey(linkedPlate) : undefined;

  const fines =
    query.data?.fines.filter((fine) => !plate || plateKey(fine.plate) === linkedPlate) ?? [];
  const disputed = fines.filter(isWithOfficer);
  const undisputed = fines.filter((fine) => !isWithOfficer(fine));
  const toPay = undisputed.filter(isUnpaid);
  const ticks = useTicks(toPay);
  const footer = usePayFooter(toPay.length > 0 ? ticks.ticked : undefined, query);

  const content = (
    <>
      <SavedNotice savedAt={query.data?.savedAt} />
      {plate && (
        <RowGroup>
          <ListRow
            leading={<PlateView plate={plate} />}
            trailing={
              <LinkButton label={t.allVehicles} onPress={() => setLinkedPlate(undefined)} />
            }
          />
        </RowGroup>
      )}
      {fines.length === 0 && (
        <EmptyState icon={CircleCheck} tone="good" title={t.none} hint={t.noneHint} />
      )}
      {fines
        .filter((fine) => isLatelyCancelled(fine, now))
        .map((fine) => (
          <CancellationCard
            key={fine.id}
            fine={fine}
            link={linkTo('/fines/:id', { id: fine.id })}
          />
        ))}
      {toPay.length > 0 && <FinesToPay fines={toPay} {...ticks} />}
      {toPay.length > 0 && !query.data?.savedAt && <PaymentMethod />}
      <FineGroup title={t.disputed} fines={disputed}>
        {disputed.some(isUnpaid) && <Text color="muted">{t.disputedHint}</Text>}
      </FineGroup>
      <FineGroup title={t.settled} fines={undisputed.filter((fine) => !isUnpaid(fine))} />
    </>
  );

  const hasNoId = query.isError && asFailure(query.error).code === 'emiratesIdRequired';
  return (
    <Screen title={useTexts(serviceName('fines'))} onRefresh={query.refetch} footer={footer}>
      {hasNoId ? <NeedsEmiratesId /> : <Loaded query={query}>{() => content}</Loaded>}
    </Screen>
  );
}

function FineGroup({
  title,
  fines,
  children,
}: PropsWithChildren<{ title: string; fines: Fine[] }>) {
  const t = useTexts(listTexts);
  const [shownCount, setShownCount] = useState(ROWS_AT_A_TIME);
  if (fines.length === 0) return null;

  return (
    <Section title={title}>
      {children}
      <RowGroup>
        {fines.slice(0, shownCount).map((fine) => (
          <FineRow key={fine.id} fine={fine} />
        ))}
      </RowGroup>
      {fines.length > shownCount && (
        <LinkButton label={t.showMore} onPress={() => setShownCount(shownCount + ROWS_AT_A_TIME)} />
      )}
    </Section>
  );
}
