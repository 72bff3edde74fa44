import { linkTo } from '@city/domain';
import { router, useFocusEffect, useNavigation } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, useMemo, type PropsWithChildren } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useTexts } from '../../i18n/index.ts';
import { FloatingActionContext } from '../../ui/index.ts';
import { texts } from './texts.ts';

export function ChatButtonProvider({ children }: PropsWithChildren) {
  const label = useTexts(texts).open;
  const stack = useNavigation();

  // A tab that a reply opened lies over the chat. Gives whether this is one.
  const returnToChat = useCallback(() => {
    const isOverChat = stack.getState()?.routes.at(-2)?.name === 'assistant';
    if (isOverChat) router.dismissTo(linkTo('/assistant'));
    return isOverChat;
  }, [stack]);

  // Android's Back would otherwise go to the Home tab first.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', returnToChat);
      return () => listener.remove();
    }, [returnToChat]),
  );

  const action = useMemo(
    () => ({
      icon: MessageCircle,
      label,
      onPress: () => {
        if (!returnToChat()) router.navigate(linkTo('/assistant'));
      },
    }),
    [label, returnToChat],
  );
  return <FloatingActionContext value={action}>{children}</FloatingActionContext>;
}
