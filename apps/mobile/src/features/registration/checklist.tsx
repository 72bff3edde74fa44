import type { Vehicle } from '@city/contract';
import { DAY_MS, dubaiDate, msBetween } from '@city/domain';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import { Loaded, useFailureText, useRefetchOnRevisit, useNow } from '../../api/index.ts';
import { commonTexts, useFormat, useTexts } from '../../i18n/index.ts';
import {
  Badge,
  Button,
  Column,
  EmptyState,
  Icon,
  ListRow,
  Notice,
  Row,
  RowGroup,
  Text,
  useColors,
  useTextScale,
  type Tone,
} from '../../ui/index.ts';
import { InProgressAlert } from '../renewals/index.ts';
import { checklistTexts } from './checklist-texts.ts';
import { renewalView } from './product-view.tsx';
import { useRenewal } from './queries.ts';
import { useSteps, type Step } from './use-steps.ts';

export function Checklist({ vehicle }: { vehicle: Vehicle }) {
  const t = useTexts(checklistTexts);
  const common = useTexts(commonTexts);
  const { moment } = useFormat();
  const now = useNow();
  const explain = useFailureText();
  const { query, steps } = useSteps(vehicle);
  useRefetchOnRevisit(query);

  const cannot = (why: object) => (
    <EmptyState icon={CalendarClock} title={t.cannot} hint={explain(why)} />
  );
  return (
    <Loaded query={query}>
      {({ registration, isStale, openRenewalId }) => {
        if (openRenewalId) return <RenewalAlert id={openRenewalId} />;
        if (!registration) return cannot({ code: 'notTheOwner' });
        const { expiry, renewal, readAt } = registration;
        if (renewal.state === 'tooEarly')
          return cannot({ code: 'renewalTooEarly', params: renewal });
        return (
          <Column gap={8} style={{ marginTop: 8 }}>
            <Row spread wrap style={{ rowGap: 4 }}>
              <Text variant="heading" role="heading" {...{ 'aria-level': 2 }}>
                {t.title}
              </Text>
              <ExpiryBadge expiry={expiry} />
            </Row>
            {isStale && <Notice tone="warning" text={common.staleAsOf(moment(readAt, now))} />}
            <StepRows steps={steps} />
          </Column>
        );
      }}
    </Loaded>
  );
}

/** The first step that can be taken here, or else asking the registry again. */
export function NextStepButton({ vehicle }: { vehicle: Vehicle }) {
  const t = useTexts(checklistTexts);
  const { query, steps } = useSteps(vehicle);
  const next = steps.find((step) => linkOf(step, steps));
  const { label, link } = next?.wayForward ?? {};
  if (label && link && !query.currentData?.openRenewalId)
    return <Button label={label} onPress={() => router.navigate(link)} />;
  return <Button label={t.checkAgain} onPress={query.refetch} isBusy={query.isFetching} />;
}

/** The conditions can be met in any order, but paying comes last. */
function linkOf(step: Step, steps: Step[]) {
  const mustWait = step === steps.at(-1) && step !== steps.find(({ wayForward }) => wayForward);
  return mustWait ? undefined : step.wayForward?.link;
}

function StepRows({ steps }: { steps: Step[] }) {
  return (
    <RowGroup>
      {steps.map((step, index) => {
        const link = linkOf(step, steps);
        const tone = step === steps.at(-1) ? 'primary' : 'warning';
        return (
          <ListRow
            key={index}
            leading={
              step.wayForward ? (
                <StepMark tone={tone} ordinal={index + 1} />
              ) : (
                <StepMark tone="good" />
              )
            }
            title={step.title}
            detail={step.detail}
            onPress={link ? () => router.navigate(link) : undefined}
          />
        );
      })}
    </RowGroup>
  );
}

/** A step's number, or a tick once it is done. */
function StepMark({ tone, ordinal }: { tone: Tone; ordinal?: number }) {
  const size = 32 * useTextScale();
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Row
      style={{
        width: size,
        height: size,
        borderRadius: size,
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      {ordinal ? (
        <Text variant="strong" color={tone}>
          {ordinal}
        </Text>
      ) : (
        <Icon of={Check} color={tone} size={18} />
      )}
    </Row>
  );
}

function ExpiryBadge({ expiry }: { expiry: string }) {
  const t = useTexts(checklistTexts);
  const { days } = useFormat();
  const now = useNow();
  const daysLeft = msBetween(dubaiDate(now), expiry) / DAY_MS;
  if (daysLeft < 0) return <Badge tone="bad" label={t.expired} />;
  return (
    <Badge tone="warning" label={daysLeft === 0 ? t.expiresToday : t.expiresIn(days(daysLeft))} />
  );
}

function RenewalAlert({ id }: { id: string }) {
  useRenewal(id);
  return <InProgressAlert link={renewalView.destination(id)} />;
}
