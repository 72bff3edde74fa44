import type { ParkingSession } from '@city/contract';
import { defineTexts, linkTo, reminderTime } from '@city/domain';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useHasPassed, useNow } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Icon, ListRow } from '../../ui/index.ts';
import { useAskForPermissionOnce, useReachQuery } from '../notifications/index.ts';

const texts = defineTexts({
  en: {
    due: (moment: string) => `Reminder at ${moment}`,
    past: (moment: string) => `Reminder was at ${moment}`,
    silent: 'Only inside the app. Turn on alerts or email.',
    late: 'It can come late. Allow alarms for this app.',
  },
  ar: {
    due: (moment) => `موعد التذكير ${moment}`,
    past: (moment) => `كان موعد التذكير ${moment}`,
    silent: 'داخل التطبيق فقط. فعّل التنبيهات أو البريد.',
    late: 'قد يتأخر. اسمح لهذا التطبيق بضبط المنبّهات.',
  },
});

/** Says when the reminder comes, and warns when nothing would make the driver notice it. */
export function ReminderRow({ session }: { session: ParkingSession }) {
  const t = useTexts(texts);
  const now = useNow();
  const time = reminderTime(session.endsAt);
  const title = (useHasPassed(time) ? t.past : t.due)(useFormat().moment(time, now));
  const { data: reach } = useReachQuery(undefined, { refetchOnMountOrArgChange: false });
  useAskForPermissionOnce();

  const isHeard =
    !reach ||
    (reach.wantsPush && reach.permission === 'granted') ||
    (reach.wantsEmail && reach.email !== null);
  const lateness = reach?.mayBeLate ? t.late : undefined;
  return (
    <ListRow
      leading={isHeard ? <Icon of={Bell} /> : <Icon of={BellOff} color="warning" />}
      title={title}
      detail={isHeard ? lateness : t.silent}
      onPress={() => router.navigate(linkTo('/notifications/channels'))}
    />
  );
}
