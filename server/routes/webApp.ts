import { Router, static as serveStatic } from 'express';
import servePrecompressed from 'express-static-gzip';

/** Serves the exported web app. Every screen's URL returns index.html. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();

  // Expo puts a content hash in the name of every file in these directories.
  router.get(
    ['/_expo/*path', '/assets/*path'],
    servePrecompressed(webDirectory, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: { immutable: true, maxAge: '1y', fallthrough: false },
    }),
  );
  router.use(serveStatic(webDirectory, { index: false, redirect: false }));
  router.get('/{*path}', (_request, response) => {
    response.sendFile('index.html', { root: webDirectory });
  });

  return router;
}
