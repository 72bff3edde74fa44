import { useFormat, useLocale, useTexts } from '@city/client';
import type { ImportColumns } from '@city/contract';
import { ownDirection } from '@city/domain';
import { Fieldset, NativeSelect, SimpleGrid, Text } from '@mantine/core';
import { texts } from './texts.ts';

/** No heading is only a space. */
const UNDECIDED = ' ';

interface Props extends ImportColumns {
  /** Headings by field. */
  choices: Record<string, string>;
  onChoose: (field: string, heading: string) => void;
}

/** Which column feeds which field, for the administrator to check and change. */
export function ColumnChoices({ headings, fields, unused, choices, onChoose }: Props) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { list } = useFormat();
  const listed = (some: string[]) => list(some.map(ownDirection));
  const options = [{ value: '', label: t.noColumn }, ...headings];
  const undecided = { value: UNDECIDED, label: t.chooseColumn, disabled: true };

  return (
    <Fieldset legend={t.columns} radius="md" bg="transparent">
      <SimpleGrid cols={{ base: 2, sm: 3, md: 5 }} spacing="sm">
        {fields.map(({ field, name, headings: [first = '', ...others], example, isInDoubt }) => (
          <NativeSelect
            key={field}
            size="sm"
            label={name[locale]}
            description={list(
              [
                example && t.suchAs(ownDirection(example)),
                others.length > 0 ? t.orElse(listed(others)) : '',
              ].filter(Boolean),
            )}
            inputWrapperOrder={['label', 'input', 'description']}
            error={isInDoubt}
            data={isInDoubt ? [undecided, ...options] : options}
            value={choices[field] ?? (isInDoubt ? UNDECIDED : first)}
            onChange={({ target }) => onChoose(field, target.value)}
          />
        ))}
      </SimpleGrid>
      {unused.length > 0 && <Text mt="sm">{t.unused(listed(unused))}</Text>}
    </Fieldset>
  );
}
