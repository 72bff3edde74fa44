import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, TextInput, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

/** A strip beneath the app that opens to show `controls`. It takes room, and so covers nothing. */
export function DevPanel({ controls, children }: PropsWithChildren<{ controls: ReactNode }>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaProvider>
      <View style={{ flex: 1 }}>{children}</View>
      <SafeAreaView edges={['left', 'bottom', 'right']} style={styles.panel}>
        <Pressable role="button" aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
          <Text style={[styles.words, styles.handle]}>Simulator</Text>
        </Pressable>
        <View style={[styles.controls, !isOpen && { display: 'none' }]}>{controls}</View>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

interface ControlProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function Control({ label, onPress, isDisabled }: ControlProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      disabled={isDisabled}
      style={({ pressed }) => [styles.control, (pressed || isDisabled) && { opacity: 0.5 }]}
    >
      <Text style={styles.words}>{label}</Text>
    </Pressable>
  );
}

interface FieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function ControlField({ label, value, onChange }: FieldProps) {
  const style = [styles.control, styles.words, styles.field];
  return <TextInput aria-label={label} value={value} onChangeText={onChange} style={style} />;
}

const styles = StyleSheet.create({
  panel: { backgroundColor: '#22262C' },
  words: { color: '#E4E7EB', fontSize: 12 },
  handle: { lineHeight: 24, textAlign: 'center' },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    padding: 6,
  },
  control: {
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: 8,
    backgroundColor: '#414852',
  },
  field: { width: 100, backgroundColor: '#000000' },
});
