import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTexts } from '../../i18n/index.ts';
import { MessageCard, Notice } from '../../ui/index.ts';
import type { HomeCards } from '../dashboard/index.ts';
import { alertTexts } from './alert-texts.ts';
import { REPORTS_LINK } from './links.ts';
import { useQueue } from './outbox.ts';
import { isRefused } from './unsent-report.ts';

/** For Home, since a report can be refused while the user is looking at something else. */
function UnsentAlert() {
  const t = useTexts(alertTexts);
  const queue = useQueue();
  if (queue.length === 0) return null;
  const look = queue.some(isRefused)
    ? ({ icon: CircleAlert, tone: 'bad', hint: t.needsAttention } as const)
    : ({ icon: CloudUpload, tone: 'warning', hint: t.sendsByItself } as const);
  return <MessageCard {...look} title={t.unsentCount(queue.length)} link={REPORTS_LINK} />;
}

export const reportCards: HomeCards = () => [
  { key: 'reports', place: 'attention', content: <UnsentAlert /> },
];

export function SignOutWarning() {
  const t = useTexts(alertTexts);
  const { length } = useQueue();
  if (length === 0) return null;
  return <Notice tone="warning" text={`${t.unsentCount(length)}. ${t.signOutWarning}`} />;
}
