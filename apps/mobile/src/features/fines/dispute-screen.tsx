import type { Fine } from '@city/contract';
import { DISPUTE_GROUNDS, disputeObstacle, MAX_DISPUTE_FILES } from '@city/domain';
import Scale from 'lucide-react-native/icons/scale';
import { useController } from 'react-hook-form';
import { FailureNotice, useFailureText, useStored } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { defineRecord } from '../../storage/index.ts';
import { TextField } from '../../ui/forms/index.ts';
import {
  Button,
  Card,
  ChoiceRow,
  EmptyState,
  Notice,
  RowGroup,
  Screen,
  Section,
  Skeleton,
  Text,
} from '../../ui/index.ts';
import { Attachments } from '../files/index.ts';
import { disputeTexts } from './dispute-texts.ts';
import { fineView } from './product-view.tsx';
import { useNearbySessionsQuery } from './queries.ts';
import { SessionRow } from './session-row.tsx';
import { showFine, useDisputeForm, type Draft, type FormProps } from './use-dispute-form.ts';
import { useLinkedFine } from './use-fines.tsx';

export function DisputeScreen() {
  const t = useTexts(disputeTexts);
  const { fine, absence } = useLinkedFine();
  return fine ? <Dispute key={fine.id} fine={fine} /> : <Screen title={t.title}>{absence}</Screen>;
}

function Dispute({ fine }: { fine: Fine }) {
  const t = useTexts(disputeTexts);
  const explain = useFailureText();
  const [stored, store] = useStored(defineRecord<Draft>('user', `dispute.${fine.id}`));
  const code = disputeObstacle(fine);
  if (stored && !code) return <DisputeForm fine={fine} draft={stored.value} onDraft={store} />;

  const action = { label: t.seeFine, onPress: () => showFine(fine) };
  return (
    <Screen title={t.title}>
      {code ? (
        <EmptyState icon={Scale} title={t.cannot} hint={explain({ code })} action={action} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

function DisputeForm(props: FormProps) {
  const t = useTexts(disputeTexts);
  const { control, attachments, request, send } = useDisputeForm(props);
  const { field: ground, fieldState } = useController({ control, name: 'ground' });
  const { data: sessions = [] } = useNearbySessionsQuery({ params: { id: props.fine.id } });

  const footer = (
    <>
      {fieldState.error && <Notice tone="bad" text={t.chooseGround} />}
      <FailureNotice error={request.error} />
      <Button
        label={t.send}
        onPress={send}
        isBusy={request.isLoading}
        isDisabled={attachments.uploads.pending.length > 0}
      />
    </>
  );

  return (
    <Screen title={t.title} footer={footer}>
      <RowGroup>
        <fineView.Summary item={{ ...props.fine, product: 'fine' }} />
      </RowGroup>
      <Section title={t.why}>
        <RowGroup role="radiogroup" aria-label={t.why}>
          {DISPUTE_GROUNDS.map((option) => (
            <ChoiceRow
              key={option}
              title={t.grounds[option]}
              isChosen={option === ground.value}
              onPress={() => ground.onChange(option)}
            />
          ))}
        </RowGroup>
        <Card>
          <TextField
            control={control}
            name="explanation"
            label={t.explanation}
            multiline
            style={{ minHeight: 112, paddingVertical: 12, verticalAlign: 'top' }}
          />
        </Card>
      </Section>
      {sessions.length > 0 && (
        <Section title={t.sessions}>
          <Text color="muted">{t.sessionsHint}</Text>
          <RowGroup>
            {sessions.map((session) => (
              <SessionRow key={session.id + session.until} session={session} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t.files}>
        <Text color="muted">{t.filesHint}</Text>
        <Attachments {...attachments} maxFiles={MAX_DISPUTE_FILES} />
      </Section>
    </Screen>
  );
}
