import { View } from 'react-native';
import { Card } from '../layout/card.tsx';
import { Column, Row } from '../layout/layout.tsx';
import { useColors, useTextScale, type Tone } from '../theme.ts';
import { Text } from './text.tsx';

interface Step {
  title: string;
  moment: string;
  note?: string;
}

/** What has happened so far, given oldest first and drawn newest first. */
export function Timeline({ steps, tone }: { steps: Step[]; tone: Tone }) {
  const colors = useColors();
  const firstLineHeight = 24 * useTextScale();
  return (
    <Card role="list" style={{ gap: 0 }}>
      {[...steps].reverse().map(({ title, moment, note }, index) => {
        const isOldest = index === steps.length - 1;
        const backgroundColor = colors[index === 0 ? tone : 'fieldLine'];
        return (
          <Row key={index} role="listitem" style={{ alignItems: 'stretch' }}>
            <Column
              gap={6}
              style={{ alignItems: 'center', paddingTop: (firstLineHeight - 12) / 2 }}
            >
              <View style={{ width: 12, height: 12, borderRadius: 6, backgroundColor }} />
              {!isOldest && <View style={{ flex: 1, width: 2, backgroundColor: colors.line }} />}
            </Column>
            <Column gap={0} grow style={{ paddingBottom: isOldest ? 0 : 14 }}>
              <Text variant="strong">{title}</Text>
              <Text variant="caption">{moment}</Text>
              {note ? <Text>{note}</Text> : null}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}
