import { View, type DimensionValue } from 'react-native';
import { commonTexts, useTexts } from '../i18n/index.ts';
import { Card } from './card.tsx';
import { Column, Row } from './layout.tsx';
import { useColors } from './theme.ts';

function Bone({ width, height }: { width: DimensionValue; height: number }) {
  return (
    <View style={{ width, height, borderRadius: 14, backgroundColor: useColors().mutedTint }} />
  );
}

export function Skeleton() {
  const t = useTexts(commonTexts);
  return (
    <Card accessible role="progressbar" aria-label={t.loading} style={{ gap: 20 }}>
      {(['70%', '55%'] as const).map((width) => (
        <Row key={width}>
          <Bone width={44} height={44} />
          <Column gap={8} grow>
            <Bone width={width} height={14} />
            <Bone width="40%" height={12} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
