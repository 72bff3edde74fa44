import type { DocumentSummary } from '@city/contract';
import { DOCUMENT_KINDS, type DocumentKind } from '@city/domain';
import { router, useLocalSearchParams } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CarFront from 'lucide-react-native/icons/car-front';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { Loaded, useRefetchOnRevisit } from '../../api/index.ts';
import { useLocale, useTexts } from '../../i18n/index.ts';
import {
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
import { HistoryRow } from '../history/deferred.ts';
import { LicenceCard } from './licence-card.tsx';
import { documentLink } from './links.ts';
import { useDocumentsQuery } from './queries.ts';
import { texts } from './texts.ts';

const ICONS: Record<DocumentKind, Glyph> = {
  licence: IdCard,
  registration: CarFront,
  permit: BadgeCheck,
  testPass: QrCode,
  receipt: ReceiptText,
};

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
      {only && (
        <LinkButton label={t.showAll} onPress={() => router.setParams({ kind: undefined })} />
      )}
      <HistoryRow />
    </Screen>
  );
}

function Groups({ documents, only }: { documents: DocumentSummary[]; only?: DocumentKind }) {
  const t = useTexts(texts);
  const groups = (only ? [only] : DOCUMENT_KINDS)
    .map((kind) => ({ kind, members: documents.filter((document) => document.kind === kind) }))
    .filter(({ members }) => members.length > 0);

  if (groups.length === 0)
    return <EmptyState icon={FileText} title={t.none} hint={t.noneHints[only ?? 'any']} />;
  return groups.map(({ kind, members }) =>
    kind === 'licence' ? (
      members.map((licence) => <LicenceCard key={licence.id} licence={licence} />)
    ) : (
      <Section key={kind} title={t.groups[kind]}>
        <RowGroup>
          {members.map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </RowGroup>
      </Section>
    ),
  );
}

function DocumentRow({ document }: { document: DocumentSummary }) {
  const locale = useLocale();
  const { kind, title, subject = title, detail, standing } = document;
  return (
    <ListRow
      leading={<IconTile of={ICONS[kind]} />}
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
