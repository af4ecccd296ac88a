import { Router } from 'express';

// Android takes the same list from the app's own configuration.
const LINKED_PATHS = ['/join/*', '/invite/*', '/link/*'];

/** The files by which phones learn that the app may open this site's links. */
export function serveAppLinks({ appId, appleTeamId, androidFingerprints }) {
  const router = Router();

  const serve = (name, contents) =>
    router.get(`/.well-known/${name}`, (_req, res) => res.json(contents));

  if (appleTeamId) {
    const app = {
      appIDs: [`${appleTeamId}.${appId}`],
      components: LINKED_PATHS.map((path) => ({ '/': path })),
    };

    serve('apple-app-site-association', { applinks: { details: [app] } });
  }

  if (androidFingerprints) {
    serve('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appId,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ]);
  }

  return router;
}
