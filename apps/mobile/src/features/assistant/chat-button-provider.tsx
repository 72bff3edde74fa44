import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { PropsWithChildren } from 'react';
import { useTexts } from '../../i18n/index.ts';
import { FloatingActionContext } from '../../ui/index.ts';
import { texts } from './texts.ts';

export function ChatButtonProvider({ children }: PropsWithChildren) {
  const action = {
    icon: MessageCircle,
    label: useTexts(texts).open,
    onPress: () => router.navigate('/assistant'),
  };
  return <FloatingActionContext value={action}>{children}</FloatingActionContext>;
}
