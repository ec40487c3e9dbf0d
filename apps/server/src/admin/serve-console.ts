import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { contentSecurityPolicy } from 'helmet';

/** Every path under /console except those of its assets. The console's router resolves it in the browser. */
const PAGE_PATH = /^\/console(?:\/(?!assets\/).*)?$/;

const CSP_DIRECTIVES = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'"],
  fontSrc: ["'self'"],
  connectSrc: ["'self'"],
  // Evidence needs the bearer token, so the console downloads it and displays it from a blob: URL.
  imgSrc: ["'self'", 'blob:'],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

/** Serves the build output of apps/admin at /console. */
export function serveConsole(app: NestExpressApplication): void {
  const packageDirectory = dirname(createRequire(import.meta.url).resolve('@tramo/admin/package.json'));
  const buildDirectory = join(packageDirectory, 'dist');

  app.use('/console', contentSecurityPolicy({ useDefaults: false, directives: CSP_DIRECTIVES }));
  app.useStaticAssets(join(buildDirectory, 'assets'), {
    prefix: '/console/assets',
    // Each file name contains the hash of its content.
    setHeaders: (response) => response.setHeader('Cache-Control', 'public, max-age=31536000, immutable'),
  });
  app
    .getHttpAdapter()
    .getInstance()
    .get(PAGE_PATH, (_request, response) => response.sendFile('index.html', { root: buildDirectory }));
}
