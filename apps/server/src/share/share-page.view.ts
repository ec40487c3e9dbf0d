import { hash } from 'node:crypto';
import { html, Markup } from '../common/html.ts';
import type { Config } from '../config/config.ts';
import { SHARE_PAGE_STYLE } from './share-page.style.ts';

type StoreLinks = Pick<Config, 'APP_STORE_URL' | 'PLAY_STORE_URL'>;

export const SHARE_PAGE_POLICY = `default-src 'none'; frame-ancestors 'none'; style-src 'sha256-${hash('sha256', SHARE_PAGE_STYLE, 'base64')}'`;

export function renderSharePage(shareCode: string, storeLinks: StoreLinks): string {
  return renderPage(
    'An agreement was shared with you',
    'Open it in Tramo to review the milestones, amounts and deadlines before you accept.',
    html`<a href="tramo://a/${shareCode}">Open in Tramo</a>
      <section>
        <h2>New to Tramo?</h2>
        ${renderInstallSteps(storeLinks)}
        <p>Then open this link again, or enter this code in Agreements:</p>
        <code>${shareCode.slice(0, 5)}-${shareCode.slice(5)}</code>
      </section>
      <aside>
        <strong>A link doesn’t protect any money</strong>
        Wait for “Funds protected” in the app before work starts.
      </aside>`,
  );
}

export function renderInvalidLinkPage(): string {
  return renderPage(
    'This link is incomplete',
    'Part of it may have been cut off. Ask the sender to share it again.',
  );
}

function renderInstallSteps({ APP_STORE_URL, PLAY_STORE_URL }: StoreLinks): Markup {
  if (!APP_STORE_URL && !PLAY_STORE_URL) {
    return html`<p>
      Tramo is a phone wallet with protected milestone payments. Ask the sender where to get it.
    </p>`;
  }
  return html`<p>Tramo is a wallet with protected milestone payments. Install it on your phone.</p>
    <nav aria-label="Get Tramo">
      ${APP_STORE_URL && html`<a href="${APP_STORE_URL}">App Store</a>`}
      ${PLAY_STORE_URL && html`<a href="${PLAY_STORE_URL}">Google Play</a>`}
    </nav>`;
}

function renderPage(title: string, description: string, content?: Markup): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta property="og:site_name" content="Tramo" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <title>${title} · Tramo</title>
        ${new Markup(`<style>${SHARE_PAGE_STYLE}</style>`)}
      </head>
      <body>
        <main>
          <header>
            <svg viewBox="0 0 72 72" role="img" aria-label="Tramo">
              <rect x="17" y="38" width="10" height="16" rx="4" />
              <rect x="31" y="28" width="10" height="26" rx="4" />
              <rect x="45" y="18" width="10" height="36" rx="4" opacity="0.45" />
            </svg>
            <h1>${title}</h1>
            <p>${description}</p>
          </header>
          ${content}
        </main>
      </body>
    </html>`.source;
}
