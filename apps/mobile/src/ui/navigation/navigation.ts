import { linkTo } from '@city/domain';
import { router, useIsFocused, useNavigation } from 'expo-router';
import { Platform } from 'react-native';

/** In a browser, a screen that is behind another is not displayed, and so has no size. */
export const useIsUndisplayed = () => !useIsFocused() && Platform.OS === 'web';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(linkTo('/'));
}

/** For moving on after a reply. A user who went elsewhere while it was awaited stays there. */
export function useIfStillHere() {
  const navigation = useNavigation();
  return (moveOn: () => void) => {
    if (navigation.isFocused()) moveOn();
  };
}
