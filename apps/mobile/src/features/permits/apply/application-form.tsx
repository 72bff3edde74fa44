import type { Permit, PermitOffer } from '@city/contract';
import { isConcession, MAX_PERMIT_DOCUMENTS } from '@city/domain';
import { useFormat, useLocale, useTexts } from '../../../i18n/index.ts';
import { Card, Notice, RowGroup, Screen, Section, Text } from '../../../ui/index.ts';
import { Attachments } from '../../files/index.ts';
import { PaymentMethod } from '../../payments/index.ts';
import { VehicleChoiceRow } from '../../vehicles/index.ts';
import { ZoneChoiceRow } from '../../zones/index.ts';
import { applyTexts } from './apply-texts.ts';
import { DiscardButton } from './discard-button.tsx';
import { SubmitButton } from './submit-button.tsx';
import { texts } from '../texts.ts';
import { TypeChoice } from './type-choice.tsx';
import { useApplication, type ApplicantFacts, type Application } from './use-application.ts';

interface Props {
  draft: Permit | null;
  facts: ApplicantFacts;
  onCheckAgain: () => unknown;
}

export function ApplicationForm({ draft, facts, onCheckAgain }: Props) {
  const t = useTexts(applyTexts);
  const general = useTexts(texts);
  const { date } = useFormat();
  const application = useApplication(draft, facts);
  const { offers } = facts;
  const { offer, autosave } = application;
  const renewalStartsOn = draft?.renewalStartsOn;
  const unsaved = autosave.failure ? t.notSaved : t.saving;

  return (
    <Screen
      title={renewalStartsOn ? t.renewal : general.apply}
      eyebrow={offer && (autosave.isSaved ? t.saved : unsaved)}
      footer={<SubmitButton application={application} onPriceChange={onCheckAgain} />}
    >
      {renewalStartsOn ? (
        <Notice tone="primary" text={general.renewalFrom(date(renewalStartsOn))} />
      ) : null}
      <TypeChoice
        offers={renewalStartsOn ? offers.filter(({ type }) => type === draft.type) : offers}
        value={offer?.type}
        onChange={application.setType}
        onCheckAgain={onCheckAgain}
      />
      {offer && <Details application={application} offer={offer} />}
    </Screen>
  );
}

function Details({ application, offer }: { application: Application; offer: PermitOffer }) {
  const t = useTexts(applyTexts);
  const general = useTexts(texts);
  const locale = useLocale();
  return (
    <>
      <Section title={t.vehicleAndZone}>
        <RowGroup>
          <VehicleChoiceRow choice={application.vehicleChoice} />
          <ZoneChoiceRow zone={application.zone} onChoose={application.chooseZone} />
        </RowGroup>
        {isConcession(offer.type) && <Text variant="caption">{t.anyZoneHint}</Text>}
      </Section>
      <Section title={general.documents}>
        <Card style={{ gap: 4 }}>
          {application.documentsNeeded.length === 0 && <Text color="good">{t.allConfirmed}</Text>}
          {application.documentsNeeded.map((name) => (
            <Text key={name.en}>{`• ${name[locale]}`}</Text>
          ))}
          <Text variant="caption">{t.limits}</Text>
        </Card>
        <Attachments
          files={application.documents}
          uploads={application.uploads}
          maxFiles={MAX_PERMIT_DOCUMENTS}
          onRemove={application.removeDocument}
        />
      </Section>
      {offer.feeFils > 0 && (
        <Section title={general.fee}>
          <PaymentMethod />
          <Text variant="caption">{t.refundPromise}</Text>
        </Section>
      )}
      <DiscardButton id={application.id} />
    </>
  );
}
