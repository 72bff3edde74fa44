import { localise } from '@city/domain';
import { listSent } from '../../notifications/index.ts';
import type { HelpContext } from '../context.ts';
import type { TimelineSource } from '../parts.ts';

const names = {
  withheld: { en: 'A private notification', ar: 'إشعار خاص' },
  read: { en: 'Seen', ar: 'شوهد' },
  unread: { en: 'Not seen', ar: 'لم يُشاهد' },
};

const notifications: TimelineSource<HelpContext> = {
  group: 'messages',
  async read({ db, confidential }, { userId }, page) {
    const sent = userId ? await listSent(db, userId, page) : [];
    return sent.map(({ createdAt, text, link, isRead }) => {
      const isWithheld = confidential.some(({ linkPrefix }) => link.startsWith(linkPrefix));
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
