import { defineService } from '../../define-service.ts';
import { inboxPages } from './queries.ts';

export { InboxButton } from './inbox-button.tsx';

export const notifications = defineService({
  readAhead: [(read) => read.list(inboxPages)],
});
