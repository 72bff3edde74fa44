import type { Dispute, Fine } from '@city/contract';
import {
  DISPUTE_STATUS_NAMES,
  DISPUTE_STATUS_TONES,
  disputeObstacle,
  isWithOfficer,
  linkTo,
  normaliseCode,
  ownDirection,
  statusChanges,
} from '@city/domain';
import Phone from 'lucide-react-native/icons/phone';
import Scale from 'lucide-react-native/icons/scale';
import { Linking } from 'react-native';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import {
  IconTile,
  ListRow,
  MessageCard,
  RowGroup,
  Section,
  Text,
  Timeline,
} from '../../ui/index.ts';
import { FileRow } from '../files/index.ts';
import { pageTexts } from './page-texts.ts';
import { SessionRow } from './session-row.tsx';

export function DisputeStanding({ dispute }: { dispute: Dispute }) {
  const t = useTexts(pageTexts);
  const locale = useLocale();
  const { code, dateTime } = useFormat();
  const { isOwn, reference, explanation, files, sessions } = dispute;
  const steps = statusChanges(dispute.timeline).map(({ status, at, note }) => ({
    title: DISPUTE_STATUS_NAMES[status][locale],
    moment: dateTime(at),
    note: note ? ownDirection(note[locale]) : undefined,
  }));

  return (
    <Section title={(isOwn ? t.ownDispute : t.referral)(code(reference))}>
      {isWithOfficer({ disputes: [dispute] }) && (
        <Text color="muted">{isOwn ? t.waitingHint : `${t.referralHint} ${t.waitingHint}`}</Text>
      )}
      <Timeline steps={steps} tone={DISPUTE_STATUS_TONES[dispute.status]} />
      {(explanation !== '' || files.length + sessions.length > 0) && (
        <RowGroup>
          {explanation !== '' && (
            <Text style={{ paddingVertical: 12 }}>{ownDirection(explanation)}</Text>
          )}
          {sessions.map((session) => (
            <SessionRow key={session.id + session.until} session={session} />
          ))}
          {files.map((file) => (
            <FileRow key={file.id} file={file} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

/** Our own form, or else who does judge the fine. */
export function WayToDispute({ fine }: { fine: Fine }) {
  const t = useTexts(pageTexts);
  const { name, phone } = fine.issuer;
  const askIssuer = t.askIssuer(useTexts(name), useFormat().phone(phone));
  const obstacle = disputeObstacle(fine);

  if (obstacle === 'notOursToJudge') {
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile of={Phone} />}
          title={t.notOurs}
          detail={askIssuer}
          // A tablet cannot call, and the number is on screen.
          onPress={() => Linking.openURL(`tel:${normaliseCode(phone)}`).catch(() => {})}
        />
      </RowGroup>
    );
  }
  const link = linkTo('/fines/:id/dispute', { id: fine.id });
  return obstacle ? null : (
    <MessageCard icon={Scale} tone="primary" title={t.dispute} hint={t.disputeHint} link={link} />
  );
}
