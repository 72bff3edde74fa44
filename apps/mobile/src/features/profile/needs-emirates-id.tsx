import { defineTexts, linkTo } from '@city/domain';
import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTexts } from '../../i18n/index.ts';
import { EmptyState } from '../../ui/index.ts';
import { useProfile } from '../auth/index.ts';

const texts = defineTexts({
  en: {
    title: 'This service needs an Emirates ID',
    visitor:
      'It finds your records by Emirates ID, which a visitor’s account does not have. You can still park, recharge and report, and call or write to us about anything else.',
    unverified:
      'Your UAE PASS account has none. Verify it in the UAE PASS app, then sign in here again.',
    help: 'Get help',
  },
  ar: {
    title: 'تتطلب هذه الخدمة هوية إماراتية',
    visitor:
      'يُستدل على سجلاتك بالهوية الإماراتية، وحساب الزائر غير مرتبط بها. ما زال بإمكانك دفع رسوم المواقف وتعبئة الرصيد وتقديم البلاغات، والاتصال بنا أو مراسلتنا في ما عدا ذلك.',
    unverified:
      'حسابك في الهوية الرقمية غير مرتبط بها. وثّقه من تطبيق الهوية الرقمية ثم سجّل الدخول مجددًا.',
    help: 'طلب المساعدة',
  },
});

/** Takes the place of a service that reads government records. */
export function NeedsEmiratesId() {
  const t = useTexts(texts);
  const { accountLevel } = useProfile();
  return (
    <EmptyState
      icon={IdCard}
      title={t.title}
      hint={accountLevel === 'visitor' ? t.visitor : t.unverified}
      action={{ label: t.help, onPress: () => router.navigate(linkTo('/help')) }}
    />
  );
}
