import type { NotificationText } from '@city/domain';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    notifications: {
      id: string;
      position: Generated<number>;
      user_id: string;
      text: NotificationText;
      link: string;
      is_read: Generated<boolean>;
      created_at: Date;
      expires_at: Date;
    };
    notification_channels: {
      user_id: string;
      wants_push: Generated<boolean>;
      wants_email: Generated<boolean>;
      email: string | null;
    };
    email_confirmations: {
      user_id: string;
      address: string;
      code_hash: string;
      tries: number;
      expires_at: Date;
    };
    push_tokens: { token: string; sign_in_id: string; is_reachable: Generated<boolean> };
    registered_phones: { token: string; sign_in_id: string; user_id: string };
    deliveries: {
      id: Generated<number>;
      notification_id: string;
      channel: 'push' | 'email';
      address: string;
      failures: Generated<number>;
      due_at: Date;
    };
    push_tickets: {
      id: string;
      notification_id: string;
      token: string;
      sent_at: Date;
      check_at: Date;
    };
  }
}
