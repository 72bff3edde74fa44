import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonTexts, useTexts } from '../../i18n/index.ts';
import { Button, IconButton, type Action } from '../controls/buttons.tsx';
import { Text } from '../display/text.tsx';
import { useBrowserBack } from '../navigation/use-browser-back.ts';
import { metrics, TextLimitContext, useColors } from '../theme.ts';
import { centredColumn, Directed, Row } from './layout.tsx';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fills the screen and leaves the scrolling to its content. */
  tall?: boolean;
  /** Its action is under way, and may end by leaving the screen. */
  isBusy?: boolean;
}

/** It is open for as long as it is rendered. */
export function Sheet({ title, onClose, tall, isBusy, children }: PropsWithChildren<SheetProps>) {
  const t = useTexts(commonTexts);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useBrowserBack(!isBusy, onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          {
            backgroundColor: colors.scrim,
            paddingTop: insets.top + 32,
            paddingHorizontal: Math.max(insets.left, insets.right),
          },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Directed
          style={[
            centredColumn,
            styles.sheet,
            tall && { flexGrow: 1 },
            {
              backgroundColor: colors.background,
              borderColor: colors.line,
              paddingBottom: insets.bottom + metrics.margin,
            },
          ]}
        >
          <Row spread>
            <Text role="heading" variant="heading" maxFontSizeMultiplier={metrics.pinnedTextScale}>
              {title}
            </Text>
            <IconButton icon={X} label={t.close} onPress={onClose} />
          </Row>
          {/* A sheet that opens from a footer is not pinned with it. */}
          <TextLimitContext value={Infinity}>
            {tall ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ gap: metrics.gap }}
              >
                {children}
              </ScrollView>
            )}
          </TextLimitContext>
        </Directed>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps extends Omit<SheetProps, 'tall'> {
  consequence: string;
  confirm: Action;
  keepLabel: string;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  consequence,
  confirm,
  keepLabel,
  children,
  ...sheet
}: PropsWithChildren<ConfirmProps>) {
  return (
    <Sheet {...sheet}>
      <Text>{consequence}</Text>
      {children}
      <Button kind="danger" {...confirm} isBusy={sheet.isBusy} />
      <Button
        kind="secondary"
        label={keepLabel}
        isDisabled={sheet.isBusy}
        onPress={sheet.onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    gap: metrics.gap,
    padding: metrics.margin,
    // In the dark, the scrim alone does not show where the sheet begins.
    borderTopWidth: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
});
