import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentRef, Ref } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon } from '../display/icon.tsx';
import { ListRow, type RowContent } from '../display/rows.tsx';
import { Text } from '../display/text.tsx';
import { Row } from '../layout/layout.tsx';
import { metrics, useColors, useIsTextLarge } from '../theme.ts';
import { Touchable } from './touchable.tsx';

export interface ChipsProps<Value> {
  label: string;
  options: readonly Value[];
  nameOf: (option: Value) => string;
  value: Value | undefined;
  onChange: (option: Value) => unknown;
  /** Keeps each chip to its own width, and all on one line, for a ChipStrip. */
  compact?: boolean;
  chosenRef?: Ref<ComponentRef<typeof View>>;
  /** Sets short figures, such as times and amounts, in equal columns. */
  grid?: boolean;
}

const HALF_GAP = 4;

export function Chips<Value extends string | number>({
  label,
  options,
  nameOf,
  value,
  onChange,
  compact,
  chosenRef,
  grid,
}: ChipsProps<Value>) {
  const colors = useColors();
  const column = useIsTextLarge() ? '50%' : '25%';
  const cell: ViewStyle = grid
    ? { width: column, flexDirection: 'row' }
    : { flexGrow: compact ? 0 : 1, flexShrink: 1 };
  const sidePadding = compact ? 14 : 8;
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={0}
      wrap={!compact}
      style={{ alignItems: 'stretch', margin: -HALF_GAP }}
    >
      {options.map((option) => {
        const isChosen = option === value;
        return (
          <View
            key={option}
            ref={isChosen ? chosenRef : undefined}
            style={[cell, { padding: HALF_GAP }]}
          >
            <Touchable
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option)}
              style={{
                flex: grid ? 1 : undefined,
                paddingHorizontal: grid ? 0 : sidePadding,
                paddingVertical: 6,
                borderRadius: metrics.controlRadius,
                borderWidth: 1,
                borderColor: isChosen ? colors.primary : colors.line,
                backgroundColor: isChosen ? colors.primary : colors.surface,
              }}
            >
              <Text variant="label" color={isChosen ? 'onPrimary' : 'text'} centred>
                {nameOf(option)}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </Row>
  );
}

/** One of several rows in a group with the role `radiogroup`. */
export function ChoiceRow({
  isChosen,
  onPress,
  ...content
}: RowContent & { isChosen: boolean; onPress: () => unknown }) {
  const mark = isChosen ? (
    <Icon of={CircleCheck} color="primary" />
  ) : (
    <Icon of={Circle} color="fieldLine" />
  );
  return (
    <Touchable role="radio" aria-checked={isChosen} onPress={onPress}>
      <ListRow {...content} mark={mark} />
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...content
}: RowContent & { isOn: boolean; onChange: (isOn: boolean) => unknown }) {
  const { primary, fieldLine, surface } = useColors();
  const track: ViewStyle = {
    width: 48,
    padding: 3,
    borderRadius: 14,
    alignItems: isOn ? 'flex-end' : 'flex-start',
    backgroundColor: isOn ? primary : fieldLine,
  };
  // Drawn, so that the whole row is the one control and it mirrors with the layout.
  const mark = (
    <View style={track}>
      <View style={{ width: 22, height: 22, borderRadius: 11, backgroundColor: surface }} />
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow {...content} mark={mark} />
    </Touchable>
  );
}
