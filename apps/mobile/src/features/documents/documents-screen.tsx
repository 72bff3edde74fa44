import { useParts } from '@city/client';
import type { DocumentSummary } from '@city/contract';
import { DOCUMENT_KINDS, type DocumentKind } from '@city/domain';
import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { Loaded, useRefetchOnRevisit } from '../../api/index.ts';
import { useLocale, useTexts } from '../../i18n/index.ts';
import {
  AfterPaint,
  Badge,
  EmptyState,
  IconTile,
  LinkButton,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  Section,
  type Glyph,
} from '../../ui/index.ts';
import { HistoryRow } from '../history/index.ts';
import { DocumentCard } from './document-card.tsx';
import { documentLink } from './links.ts';
import type { DocumentParts } from './parts.ts';
import { useDocumentsQuery } from './queries.ts';
import { texts } from './texts.ts';

/** A link's `kind` narrows it to those documents. */
export function DocumentsScreen() {
  const t = useTexts(texts);
  const params = useLocalSearchParams<{ kind?: string }>();
  const only = DOCUMENT_KINDS.find((kind) => kind === params.kind);
  const query = useDocumentsQuery();
  useRefetchOnRevisit(query);
  return (
    <Screen kind="tab" title={t.title} onRefresh={query.refetch}>
      <Loaded query={query}>
        {({ documents, isStale }) => (
          <>
            {isStale && <Notice tone="warning" text={t.registryDown} />}
            <Groups documents={documents} only={only} />
          </>
        )}
      </Loaded>
      <AfterPaint>
        {only && (
          <LinkButton label={t.showAll} onPress={() => router.setParams({ kind: undefined })} />
        )}
        <HistoryRow />
      </AfterPaint>
    </Screen>
  );
}

function Groups({ documents, only }: { documents: DocumentSummary[]; only?: DocumentKind }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const kinds = useParts<DocumentParts>().documents;
  const groups = [...new Set(documents.map(({ kind }) => kind))]
    .filter((kind) => kind === (only ?? kind))
    .map((kind) => ({
      kind,
      ...kinds[kind],
      members: documents.filter((document) => document.kind === kind),
    }));

  if (groups.length === 0)
    return (
      <EmptyState
        icon={FileText}
        title={t.none}
        hint={only ? kinds[only].noneHint[locale] : t.noneHint}
      />
    );

  const [first, ...rest] = groups.flatMap(({ kind, icon, heading, members }) =>
    members.every(({ facts }) => facts) ? (
      members.map((document) => <DocumentCard key={document.id} document={document} icon={icon} />)
    ) : (
      <Section key={kind} title={heading[locale]}>
        <RowGroup>
          {members.map((document) => (
            <DocumentRow key={document.id} document={document} icon={icon} />
          ))}
        </RowGroup>
      </Section>
    ),
  );
  return (
    <>
      {first}
      <AfterPaint>{rest}</AfterPaint>
    </>
  );
}

function DocumentRow({ document, icon }: { document: DocumentSummary; icon: Glyph }) {
  const locale = useLocale();
  const { title, subject = title, detail, standing } = document;
  return (
    <ListRow
      leading={<IconTile of={icon} />}
      title={subject[locale]}
      detail={detail[locale]}
      trailing={
        standing.tone === 'good' ? undefined : (
          <Badge tone={standing.tone} label={standing.name[locale]} />
        )
      }
      onPress={() => router.navigate(documentLink(document))}
    />
  );
}
