import type { Notification } from '@city/contract';
import { buttonFor, linkTo, NOTIFICATION_BUTTONS } from '@city/domain';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect } from 'react';
import { Loaded, useNow } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import {
  Badge,
  EmptyState,
  IconButton,
  List,
  Row,
  Screen,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { useInboxInfiniteQuery, useMarkReadMutation } from './queries.ts';
import { texts } from './texts.ts';

export function InboxScreen() {
  const t = useTexts(texts);
  const query = useInboxInfiniteQuery();
  const [markRead] = useMarkReadMutation();
  const newestUnreadId = query.currentData?.pages[0]?.notifications.find(
    ({ isRead }) => !isRead,
  )?.id;
  const openChannels = {
    label: t.channels,
    onPress: () => router.navigate(linkTo('/notifications/channels')),
  };

  useEffect(() => {
    if (newestUnreadId) void markRead({ body: { throughId: newestUnreadId } });
  }, [newestUnreadId, markRead]);

  return (
    <Screen title={t.inbox} actions={<IconButton icon={Settings} {...openChannels} />} fixed>
      <Loaded query={query}>
        {({ pages }) => (
          <List
            items={pages.flatMap((page) => page.notifications)}
            renderRow={(notification) => <InboxRow {...notification} />}
            empty={
              <EmptyState
                icon={Bell}
                title={t.none}
                hint={t.noneHint}
                action={{ ...openChannels, label: t.chooseChannels }}
              />
            }
            paged={query}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function InboxRow({ text, link, createdAt, isRead }: Notification) {
  const t = useTexts(texts);
  const { title, body } = useTexts(text);
  const format = useFormat();
  const locale = useLocale();
  const now = useNow();
  const button = buttonFor(link);
  // One control, since the button leads where the row does.
  return (
    <Touchable onPress={() => router.navigate(link)} style={{ paddingVertical: 14, gap: 2 }}>
      <Row spread wrap style={{ rowGap: 2 }}>
        <Text variant="strong">{title}</Text>
        {!isRead && <Badge tone="primary" label={t.isNew} />}
      </Row>
      <Text>{body}</Text>
      <Row spread wrap>
        <Text variant="caption">{format.moment(createdAt, now)}</Text>
        {button && !isRead && (
          <Text variant="strong" color="primary">
            {NOTIFICATION_BUTTONS[button].name[locale]}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}
