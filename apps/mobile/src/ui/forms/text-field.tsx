import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Input, type InputProps } from '../controls/input.tsx';
import { Text } from '../display/text.tsx';
import { useSpokenAlert } from '../feedback/use-spoken-alert.ts';
import { Column } from '../layout/layout.tsx';
import { metrics, useColors } from '../theme.ts';

interface Props<Form extends FieldValues> extends InputProps {
  control: Control<Form>;
  name: FieldPath<Form>;
  label: string;
  /** For a form's last field, whose Enter key then does the same as the form's button. */
  onSubmit?: () => unknown;
}

export function TextField<Form extends FieldValues>({
  control,
  name,
  label,
  onSubmit,
  style,
  ...props
}: Props<Form>) {
  const colors = useColors();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  useSpokenAlert(error?.message);
  return (
    <Column gap={4}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Input
        {...props}
        {...{ 'aria-invalid': error !== undefined }}
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={() => void onSubmit?.()}
        style={[
          {
            minHeight: metrics.buttonHeight,
            borderWidth: 1,
            borderColor: error ? colors.bad : colors.fieldLine,
          },
          style,
        ]}
      />
      {error && (
        <Text variant="caption" color="bad" role="alert">
          {error.message}
        </Text>
      )}
    </Column>
  );
}
