import type { DocumentSummary } from '@city/contract';
import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import { useLocale } from '../../i18n/index.ts';
import { Badge, Card, Column, Icon, Row, Text, Touchable } from '../../ui/index.ts';
import { useProfile } from '../profile/index.ts';
import { documentLink } from './links.ts';

/** The document that is asked for most, drawn as the card that it is. */
export function LicenceCard({ licence }: { licence: DocumentSummary }) {
  const locale = useLocale();
  const { name } = useProfile();
  const { title, detail, standing } = licence;
  return (
    <Touchable onPress={() => router.navigate(documentLink(licence))}>
      <Card fill="hero" style={{ gap: 24 }}>
        <Row spread wrap>
          <Row gap={8} style={{ flexShrink: 1 }}>
            <Icon of={IdCard} color="onHero" />
            <Text variant="strong" color="onHero">
              {title[locale]}
            </Text>
          </Row>
          {standing.tone !== 'good' && <Badge tone={standing.tone} label={standing.name[locale]} />}
        </Row>
        <Column gap={0}>
          <Text variant="heading" color="onHero">
            {name[locale]}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {detail[locale]}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}
