import type { ServiceKey } from '@city/domain';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    service_usage: {
      user_id: string;
      service: ServiceKey;
      count: Generated<number>;
      last_used_at: Date;
    };
  }
}
