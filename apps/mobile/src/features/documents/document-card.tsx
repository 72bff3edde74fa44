import type { DocumentSummary } from '@city/contract';
import { router } from 'expo-router';
import { useLocale } from '../../i18n/index.ts';
import { Badge, Card, Column, Icon, Row, Text, Touchable, type Glyph } from '../../ui/index.ts';
import { useProfile } from '../auth/index.ts';
import { documentLink } from './links.ts';

/** A document with facts on its face, drawn as the card that it is. */
export function DocumentCard({ document, icon }: { document: DocumentSummary; icon: Glyph }) {
  const locale = useLocale();
  const { name } = useProfile();
  const { title, facts, standing } = document;
  return (
    <Touchable onPress={() => router.navigate(documentLink(document))}>
      <Card fill="hero" style={{ gap: 16 }}>
        <Row spread wrap>
          <Row gap={8} style={{ flexShrink: 1 }}>
            <Icon of={icon} color="onHero" />
            <Text variant="strong" color="onHero">
              {title[locale]}
            </Text>
          </Row>
          {standing.tone !== 'good' && <Badge tone={standing.tone} label={standing.name[locale]} />}
        </Row>
        <Text variant="heading" color="onHero">
          {name[locale]}
        </Text>
        <Row spread wrap style={{ rowGap: 8 }}>
          {facts?.map(({ label, value }) => (
            <Column key={label.en} gap={0} style={{ flexShrink: 1 }}>
              <Text variant="caption" color="onHeroMuted">
                {label[locale]}
              </Text>
              <Text variant="strong" color="onHero">
                {value[locale]}
              </Text>
            </Column>
          ))}
        </Row>
      </Card>
    </Touchable>
  );
}
