import type { Fine } from '@city/contract';
import { dubaiDate, fineTotalFils, linkTo, plateText } from '@city/domain';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Column, Icon, Row, Text, Touchable, useIsTextLarge } from '../../ui/index.ts';

/** Opens a fine's page. */
export function FineRow({ fine, badge }: { fine: Fine; badge?: ReactNode }) {
  const { code, date, money } = useFormat();
  const facts = [code(plateText(fine.plate)), useTexts(fine.place), date(dubaiDate(fine.issuedAt))];
  return (
    <Touchable onPress={() => router.navigate(linkTo('/fines/:id', { id: fine.id }))}>
      <Row gap={6} style={{ paddingVertical: 12 }}>
        <Column gap={2} grow>
          <Row wrap gap={8} style={{ rowGap: 0, alignItems: 'flex-start' }}>
            <Text
              variant="strong"
              style={{ flexGrow: 1, flexBasis: useIsTextLarge() ? '100%' : 112 }}
            >
              {useTexts(fine.description)}
            </Text>
            <Text variant="strong">{money(fineTotalFils(fine))}</Text>
          </Row>
          <Text variant="caption">{facts.join(' · ')}</Text>
          {badge ? <Row>{badge}</Row> : null}
        </Column>
        <Icon of={ChevronRight} size={20} directional />
      </Row>
    </Touchable>
  );
}
