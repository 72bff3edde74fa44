import { DAY_MS } from '@city/domain';
import { sql } from 'kysely';
import { defineFeature } from '../../define-feature.ts';
import { NOBODY, ownRows, rowsThrough } from '../../platform/database/owners.ts';
import { purgeSignIns } from './purge-sign-ins.ts';
import { routes } from './routes.ts';

export { createAccessTokens } from './access-tokens.ts';

export const auth = defineFeature({
  routes: [routes],
  schedules: [{ name: 'purge-sign-ins', everyMs: DAY_MS, run: purgeSignIns }],
  authenticators: { user: ({ accessTokens }) => accessTokens.authenticate },
  personalData: {
    refresh_tokens: { rows: rowsThrough('sign_in_id', 'sign_ins'), withheld: ['token_hash'] },
    sign_ins: {
      rows: ownRows,
      // Access tokens are refused by their ended sign-in, so that stays until it is purged.
      onDeletion: (now) => sql`user_id = ${NOBODY}, device = null, ended_at = ${now}`,
    },
  },
});
