import type { Fine } from '@city/contract';
import {
  dubaiDate,
  FINE_STATUS_NAMES,
  FINE_STATUS_TONES,
  fineTotalFils,
  isWithOfficer,
  linkTo,
  plateText,
} from '@city/domain';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Badge, Column, Icon, Row, Text, Touchable, useIsTextLarge } from '../../ui/index.ts';
import { texts } from './texts.ts';

/** Opens a fine's page. */
export function FineRow({ fine }: { fine: Fine }) {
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
          <Standing fine={fine} />
        </Column>
        <Icon of={ChevronRight} size={20} directional />
      </Row>
    </Touchable>
  );
}

function Standing({ fine }: { fine: Fine }) {
  const t = useTexts(texts);
  const status = useTexts(FINE_STATUS_NAMES[fine.status]);
  return (
    <Row wrap gap={6}>
      {fine.status !== 'unpaid' && <Badge tone={FINE_STATUS_TONES[fine.status]} label={status} />}
      {isWithOfficer(fine) && <Badge tone="warning" label={t.withOfficer} />}
    </Row>
  );
}
