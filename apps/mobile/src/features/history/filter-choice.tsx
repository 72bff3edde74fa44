import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import {
  ChoiceRow,
  Icon,
  metrics,
  Row,
  RowGroup,
  Sheet,
  Text,
  Touchable,
  useColors,
} from '../../ui/index.ts';

interface Props<Value> {
  title: string;
  allLabel: string;
  options: readonly Value[];
  nameOf: (option: Value) => string;
  value: Value | undefined;
  onChange: (option: Value | undefined) => void;
}

export function FilterChoice<Value extends string>(props: Props<Value>) {
  const { title, allLabel, options, nameOf, value, onChange } = props;
  const backgroundColor = useColors().primaryTint;
  const [isOpen, setIsOpen] = useState(false);
  const labelOf = (option: Value | undefined) => (option ? nameOf(option) : allLabel);
  const choose = (option: Value | undefined) => {
    setIsOpen(false);
    onChange(option);
  };
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={[menuButton, { backgroundColor }]}>
        <Row gap={4} spread>
          <Text variant="label" color="primary" maxFontSizeMultiplier={metrics.pinnedTextScale}>
            {labelOf(value)}
          </Text>
          <Icon of={ChevronDown} color="primary" size={18} />
        </Row>
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RowGroup role="radiogroup" aria-label={title}>
            {[undefined, ...options].map((option) => (
              <ChoiceRow
                key={labelOf(option)}
                title={labelOf(option)}
                isChosen={option === value}
                onPress={() => choose(option)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const menuButton = { flexGrow: 1, paddingHorizontal: 12, borderRadius: metrics.controlRadius };
