import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { metrics, useColors, type Tone } from './theme.ts';

/** A warning or an error is also spoken when it appears. */
export function Notice({ text, tone, icon }: { text: string; tone: Tone; icon?: Glyph }) {
  const backgroundColor = useColors()[`${tone}Tint`];
  const isUrgent = tone === 'bad' || tone === 'warning';

  // Browsers announce an alert by themselves. Phones must be told.
  useEffect(() => {
    if (isUrgent) AccessibilityInfo.announceForAccessibility(text);
  }, [isUrgent, text]);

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
      <Icon of={icon ?? (isUrgent ? CircleAlert : Info)} color={tone} size={20} />
      <Text variant="caption" color={tone}>
        {text}
      </Text>
    </Row>
  );
}
