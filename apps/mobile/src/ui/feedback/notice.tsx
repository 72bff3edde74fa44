import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { Icon, type Glyph } from '../display/icon.tsx';
import { Text } from '../display/text.tsx';
import { Column, Row } from '../layout/layout.tsx';
import { metrics, useColors, useTextScale, type Tone } from '../theme.ts';
import { useSpokenAlert } from './use-spoken-alert.ts';

/** A warning or an error is also spoken when it appears. */
export function Notice({ text, tone, icon }: { text: string; tone: Tone; icon?: Glyph }) {
  const backgroundColor = useColors()[`${tone}Tint`];
  const firstLineHeight = 21 * useTextScale();
  const isUrgent = tone === 'bad' || tone === 'warning';
  useSpokenAlert(isUrgent ? text : undefined);

  return (
    <Row
      role={isUrgent ? 'alert' : undefined}
      gap={10}
      style={{
        backgroundColor,
        alignItems: 'flex-start',
        borderRadius: metrics.controlRadius,
        padding: 12,
      }}
    >
      <Column style={{ minHeight: firstLineHeight, justifyContent: 'center' }}>
        <Icon of={icon ?? (isUrgent ? CircleAlert : Info)} color={tone} size={20} />
      </Column>
      <Text variant="caption" color={tone}>
        {text}
      </Text>
    </Row>
  );
}
