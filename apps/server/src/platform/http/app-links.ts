import { linkTo } from '@city/domain';
import type { FastifyInstance } from 'fastify';
import { found } from '../refusal.ts';
import type { Settings } from '../settings.ts';

/** The app's config claims the same. */
export const APP_LINKS = { appId: 'ae.citytransport.app', path: linkTo('/parking/start') };

/** The two files by which iOS and Android learn that the app may open a sign's link. */
export function serveAppLinks(http: FastifyInstance, settings: Settings): void {
  const { APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } = settings;
  const { appId, path } = APP_LINKS;
  const unlisted = { schema: { hide: true } };

  http.get('/.well-known/apple-app-site-association', unlisted, () => ({
    applinks: {
      details: [{ appIDs: [`${found(APPLE_TEAM_ID)}.${appId}`], components: [{ '/': path }] }],
    },
  }));

  http.get('/.well-known/assetlinks.json', unlisted, () => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: appId,
        sha256_cert_fingerprints: found(ANDROID_CERT_FINGERPRINTS).toUpperCase().split(/, ?/),
      },
    },
  ]);
}
