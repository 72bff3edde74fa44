import type { PermitSummary } from '@city/contract';
import {
  isConcession,
  isRenewable,
  PERMIT_NAMES,
  PERMIT_STATUS_NAMES,
  PERMIT_STATUS_TONES,
} from '@city/domain';
import { router } from 'expo-router';
import { useNow } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Badge, Button, Card, PlateView, Row, Text, Touchable } from '../../ui/index.ts';
import { CopyButton } from './copy-button.tsx';
import { draftLink, permitLink, vehiclesLink } from './links.ts';
import { texts } from './texts.ts';

export function PermitHeading({ permit: { type, status } }: { permit: PermitSummary }) {
  return (
    <Row spread wrap style={{ rowGap: 4 }}>
      <Text variant="heading">{useTexts(PERMIT_NAMES[type])}</Text>
      <Badge tone={PERMIT_STATUS_TONES[status]} label={useTexts(PERMIT_STATUS_NAMES[status])} />
    </Row>
  );
}

export function PermitCard({ permit }: { permit: PermitSummary }) {
  const t = useTexts(texts);
  const { date, code } = useFormat();
  const now = useNow();
  const { id, status, plate, reference, validFrom, validTo, extendedTo } = permit;
  const isExpiring = isRenewable(permit, now);

  function detail() {
    if (status === 'approved' && validFrom) return t.from(date(validFrom));
    if (extendedTo && permit.awaitsRenewal) return t.untilDecided;
    return status === 'active' && validTo
      ? t.until(date(extendedTo ?? validTo))
      : code(reference ?? '');
  }

  return (
    <Card>
      <Touchable
        style={{ gap: 10 }}
        onPress={() => router.navigate(status === 'draft' ? draftLink(id) : permitLink(id))}
      >
        <PermitHeading permit={permit} />
        <Row spread wrap style={{ rowGap: 4 }}>
          {plate && <PlateView plate={plate} />}
          <Text variant={isExpiring ? 'label' : 'caption'} color={isExpiring ? 'warning' : 'muted'}>
            {detail()}
          </Text>
        </Row>
      </Touchable>
      {isExpiring && <CopyButton id={id} label={t.renew} />}
      {status === 'active' && isConcession(permit.type) && (
        <Button
          kind="secondary"
          label={t.switchCar}
          onPress={() => router.navigate(vehiclesLink(id))}
        />
      )}
    </Card>
  );
}
