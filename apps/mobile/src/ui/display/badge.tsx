import { Row } from '../layout/layout.tsx';
import { useColors, type Tone } from '../theme.ts';
import { Icon, type Glyph } from './icon.tsx';
import { Text } from './text.tsx';

export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: Glyph }) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Row
      gap={4}
      style={{
        backgroundColor,
        borderRadius: 14,
        paddingHorizontal: 10,
        paddingVertical: 3,
        flexShrink: 1,
      }}
    >
      {icon && <Icon of={icon} color={tone} size={16} />}
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </Row>
  );
}
