import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Button, ChoiceRow, Column, RowGroup, Sheet } from '../../ui/index.ts';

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
  const [isOpen, setIsOpen] = useState(false);
  const labelOf = (option: Value | undefined) => (option ? nameOf(option) : allLabel);
  const choose = (option: Value | undefined) => {
    setIsOpen(false);
    onChange(option);
  };
  return (
    <Column style={{ flexGrow: 1 }} gap={0}>
      <Button
        kind="secondary"
        icon={ChevronDown}
        label={labelOf(value)}
        onPress={() => setIsOpen(true)}
      />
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
    </Column>
  );
}
