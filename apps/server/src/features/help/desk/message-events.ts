import { localise } from '@city/domain';
import { listSent } from '../../notifications/index.ts';
import { listIdsOfKinds } from '../../payments/index.ts';
import { confidentialKinds } from '../confidential.ts';
import type { HelpContext } from '../context.ts';
import type { TimelineSource } from '../parts.ts';

const names = {
  withheld: { en: 'A private notification', ar: 'إشعار خاص' },
  read: { en: 'Seen', ar: 'شوهد' },
  unread: { en: 'Not seen', ar: 'لم يُشاهد' },
};

const notifications: TimelineSource<HelpContext> = {
  group: 'messages',
  async read(context, { userId }, page) {
    if (!userId) return [];
    const { db, confidential } = context;
    const sent = await listSent(db, userId, page);
    const paymentIds = await listIdsOfKinds(db, userId, confidentialKinds(context));
    return sent.map(({ createdAt, text, link, isRead }) => {
      const isWithheld =
        confidential.some(({ linkPrefix }) => link.startsWith(linkPrefix)) ||
        paymentIds.some((id) => link.endsWith(id));
      return {
        at: createdAt,
        title: isWithheld ? names.withheld : localise((locale) => text[locale].title),
        detail: localise((locale) => (isWithheld ? '' : text[locale].body)),
        standing: { tone: 'muted', name: isRead ? names.read : names.unread },
      };
    });
  },
};

export const messageSources = [notifications];
