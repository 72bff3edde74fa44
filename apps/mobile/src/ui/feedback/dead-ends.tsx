import { linkTo, LOCALES } from '@city/domain';
import { router, type ErrorBoundaryProps } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { commonTexts, LocaleContext, useTexts } from '../../i18n/index.ts';
import { AppFrame } from '../layout/app-frame.tsx';
import { Screen } from '../layout/screen.tsx';
import { EmptyState } from './empty-state.tsx';

export function DeadLink() {
  const t = useTexts(commonTexts);
  return (
    <EmptyState
      icon={Signpost}
      title={t.deadLink}
      hint={t.deadLinkHint}
      action={{ label: t.goHome, onPress: () => router.dismissTo(linkTo('/')) }}
    />
  );
}

export function NotFoundScreen() {
  return (
    <Screen title={useTexts(commonTexts).appName}>
      <DeadLink />
    </Screen>
  );
}

/** It speaks both languages, since what crashed may be what knew the user's. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <AppFrame locale="en" isReady>
      <Screen kind="gate">
        {LOCALES.map((locale) => {
          const t = commonTexts[locale];
          return (
            <LocaleContext key={locale} value={locale}>
              <EmptyState
                icon={TriangleAlert}
                tone="warning"
                title={t.crashed}
                hint={t.crashedHint}
                action={{ label: t.tryAgain, onPress: retry }}
              />
            </LocaleContext>
          );
        })}
      </Screen>
    </AppFrame>
  );
}
