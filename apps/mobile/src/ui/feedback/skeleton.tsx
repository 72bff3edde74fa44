import { View, type DimensionValue } from 'react-native';
import { commonTexts, useTexts } from '../../i18n/index.ts';
import { Card } from '../layout/card.tsx';
import { Column, Row } from '../layout/layout.tsx';
import { useColors } from '../theme.ts';

function Bone({ width, height }: { width: DimensionValue; height: number }) {
  return (
    <View style={{ width, height, borderRadius: 14, backgroundColor: useColors().mutedTint }} />
  );
}

function BoneRow({ width }: { width: DimensionValue }) {
  return (
    <Row style={{ paddingVertical: 12 }}>
      <Bone width={44} height={44} />
      <Column gap={8} grow>
        <Bone width={width} height={14} />
        <Bone width="40%" height={12} />
      </Column>
    </Row>
  );
}

export function Skeleton({ asRow }: { asRow?: boolean }) {
  const t = useTexts(commonTexts);
  return (
    <View accessible role="progressbar" aria-label={t.loading}>
      {asRow ? (
        <BoneRow width="70%" />
      ) : (
        <Card style={{ gap: 0, paddingVertical: 4 }}>
          <BoneRow width="70%" />
          <BoneRow width="55%" />
        </Card>
      )}
    </View>
  );
}
