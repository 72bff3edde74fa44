import type { RequestSummary } from '@city/contract';
import { linkTo, REQUEST_CATEGORY_NAMES } from '@city/domain';
import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { Loaded, useRefetchOnRevisit } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { EmptyState, List, ListRow, Screen } from '../../ui/index.ts';
import { useHelpRequestsInfiniteQuery } from './queries.ts';
import { RequestBadge } from './request-badge.tsx';
import { texts } from './texts.ts';

export function RequestsScreen() {
  const t = useTexts(texts);
  const query = useHelpRequestsInfiniteQuery();
  useRefetchOnRevisit(query);
  const write = { label: t.write, onPress: () => router.navigate(linkTo('/help/write')) };
  return (
    <Screen title={t.requests} fixed>
      <Loaded query={query}>
        {({ pages }) => (
          <List
            items={pages.flatMap((page) => page.requests)}
            renderRow={(request) => <RequestRow {...request} />}
            empty={
              <EmptyState icon={MessagesSquare} title={t.none} hint={t.noneHint} action={write} />
            }
            paged={query}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function RequestRow({ id, reference, status, openedAt, about }: RequestSummary) {
  const { code, dateTime } = useFormat();
  return (
    <ListRow
      title={useTexts(about?.title ?? REQUEST_CATEGORY_NAMES.question)}
      detail={`${code(reference)}\n${dateTime(openedAt)}`}
      trailing={<RequestBadge status={status} />}
      onPress={() => router.navigate(linkTo('/help/requests/:id', { id }))}
    />
  );
}
