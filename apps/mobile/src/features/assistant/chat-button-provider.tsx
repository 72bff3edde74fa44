import { linkTo } from '@city/domain';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useMemo, type PropsWithChildren } from 'react';
import { useTexts } from '../../i18n/index.ts';
import { FloatingActionContext } from '../../ui/index.ts';
import { texts } from './texts.ts';

export function ChatButtonProvider({ children }: PropsWithChildren) {
  const label = useTexts(texts).open;
  const action = useMemo(
    () => ({ icon: MessageCircle, label, onPress: () => router.navigate(linkTo('/assistant')) }),
    [label],
  );
  return <FloatingActionContext value={action}>{children}</FloatingActionContext>;
}
