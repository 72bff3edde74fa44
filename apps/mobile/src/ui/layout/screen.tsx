import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonTexts, useTexts } from '../../i18n/index.ts';
import { IconButton } from '../controls/buttons.tsx';
import { FloatingAction, useEndRoom } from '../controls/floating-action.tsx';
import { Text } from '../display/text.tsx';
import { goBack } from '../navigation/navigation.ts';
import { metrics } from '../theme.ts';
import { Footer } from './footer.tsx';
import { Column, Row } from './layout.tsx';

interface Props {
  /** A pushed screen has a back button. A tab has the tab bar beneath it. A gate has neither. */
  kind?: 'pushed' | 'tab' | 'gate';
  title?: string;
  /** A small line above the title. */
  eyebrow?: string;
  actions?: ReactNode;
  /** The main action. It stays in view, above the keyboard. */
  footer?: ReactNode;
  /** Set it for content that scrolls by itself, such as a List. */
  fixed?: boolean;
  /** Run by a pull on a phone, and by a button in a browser, which has no such gesture. */
  onRefresh?: () => PromiseLike<unknown>;
}

const { margin, gap, pinnedTextScale } = metrics;
/** Room for a focus ring, which the top of what scrolls would cut off. */
const RING = 2;
const NARROW_WIDTH = 370;

/** A fixed screen hands its pull gesture to the List that scrolls in its place. */
export const PullContext = createContext<
  { refreshing: boolean; onRefresh: () => void } | undefined
>(undefined);

export function Screen({
  kind = 'pushed',
  title,
  eyebrow,
  actions,
  footer,
  fixed,
  onRefresh,
  children,
}: PropsWithChildren<Props>) {
  const t = useTexts(commonTexts);
  const insets = useSafeAreaInsets();
  const endRoom = useEndRoom();
  const isCrowded = useWindowDimensions().width < NARROW_WIDTH && actions !== undefined;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = async () => {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  };
  const pull = onRefresh && { refreshing: isRefreshing, onRefresh: () => void refresh() };
  const fitting = {
    maxFontSizeMultiplier: pinnedTextScale,
    // A tab's title may be someone's name, which must shrink rather than break.
    ...(kind === 'tab' && { numberOfLines: 1, adjustsFontSizeToFit: true }),
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Column
        role="main"
        gap={0}
        grow
        style={{ paddingTop: insets.top, paddingBottom: kind === 'tab' ? 0 : insets.bottom }}
      >
        <Row
          gap={4}
          style={{ paddingHorizontal: margin, paddingTop: 16, paddingBottom: gap - RING }}
        >
          {kind === 'pushed' && (
            <IconButton icon={ArrowLeft} label={t.back} onPress={goBack} directional />
          )}
          <Column
            gap={0}
            grow
            style={{
              minHeight: metrics.touchTarget,
              justifyContent: 'center',
              marginStart: kind === 'pushed' ? 8 : 0,
            }}
          >
            {eyebrow ? (
              <Text variant="caption" maxFontSizeMultiplier={pinnedTextScale}>
                {eyebrow}
              </Text>
            ) : null}
            {title ? (
              <Text
                role="heading"
                variant={kind === 'pushed' || isCrowded ? 'heading' : 'title'}
                {...fitting}
              >
                {title}
              </Text>
            ) : null}
          </Column>
          {onRefresh && Platform.OS === 'web' && (
            <IconButton
              icon={RefreshCw}
              label={t.refresh}
              onPress={refresh}
              isBusy={isRefreshing}
            />
          )}
          {actions}
        </Row>
        {fixed ? (
          <Column grow style={{ paddingHorizontal: margin, paddingTop: RING }}>
            <PullContext value={pull}>{children}</PullContext>
          </Column>
        ) : (
          <ScrollView
            // So that a keyboard can scroll a screen that has nothing to press.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={pull && <RefreshControl {...pull} />}
            contentContainerStyle={{
              flexGrow: 1,
              gap,
              paddingHorizontal: margin,
              paddingTop: RING,
              paddingBottom: endRoom,
            }}
          >
            {children}
          </ScrollView>
        )}
        <FloatingAction />
        {footer ? <Footer>{footer}</Footer> : null}
      </Column>
    </KeyboardAvoidingView>
  );
}
