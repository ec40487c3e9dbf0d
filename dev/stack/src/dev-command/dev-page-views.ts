import type { ReceivedEmail } from '@tramo/dev-mail';
import { DAY_MS, getAssetCode, HOUR_MS, ROLES, type Role } from '@tramo/domain';
import { deriveKeypair } from '@tramo/stellar';
import { html, type Markup } from '../../../../apps/server/src/common/html.ts';
import { findCode } from '../clients/email-code.ts';
import { EURC, USDC, XLM } from '../dev-keys.ts';
import { DEMO_LOGINS } from '../sample-data/demo-users.ts';
import { ADMIN_EMAILS } from '../server-environment.ts';
import type { Stack } from '../stack.ts';

const TIME_STEPS_MS = { '1 hour': HOUR_MS, '1 day': DAY_MS, '3 days': 3 * DAY_MS, '7 days': 7 * DAY_MS };
const INBOX_LENGTH = 50;

function renderDocument(body: Markup): string {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Tramo dev</title>
      <link rel="stylesheet" href="/dev-page.css" />
      ${body}
    </html>`.source;
}

function renderLogin(role: Role): Markup {
  const { displayName, email, mnemonic, country } = DEMO_LOGINS[role];
  return html`<section>
    <a href="/phones/${role}" target="_blank"><b>${displayName}, the ${role}</b></a>
    <p>${email} · ${country}<br />${deriveKeypair(mnemonic).publicKey}</p>
    <details>
      <summary>Recovery words</summary>
      ${mnemonic}
    </details>
  </section>`;
}

export function renderHome(stack: Stack, message: string | undefined): string {
  return renderDocument(
    html`<main>
      <h1>Tramo dev</h1>
      <nav>
        <a href="/side-by-side" target="_top">Both users side by side</a>
        <a href="/phones/new" target="_blank">New phone</a>
        <a href="${stack.apiUrl}/console" target="_blank">Admin console</a>
        <a href="${stack.apiUrl}/docs" target="_blank">API docs</a>
      </nav>
      ${
        message &&
        html`<h2>Result</h2>
          <section role="status">${message}</section>`
      }
      <h2>Test logins</h2>
      ${ROLES.map(renderLogin)}
      <section>
        <b>Administrators</b>
        <p>${ADMIN_EMAILS.join(' · ')}<br />Sign-in codes arrive in the inbox below.</p>
      </section>
      <h2>Advance time</h2>
      <section>
        <p>Network time is ${stack.network.getTime().toLocaleString()}.</p>
        <form method="post" action="/time">
          ${Object.entries(TIME_STEPS_MS).map(([label, stepMs]) => html`<button name="seconds" value="${String(stepMs / 1000)}">+ ${label}</button>`)}
        </form>
      </section>
      <h2>Faucet</h2>
      <section>
        <form method="post" action="/faucet">
          <input name="address" aria-label="Address" placeholder="G…" required />
          <input name="amount" aria-label="Amount" value="1000" size="8" required />
          <select name="assetId" aria-label="Asset">
            ${[XLM, USDC, EURC].map((assetId) => html`<option value="${assetId}">${getAssetCode(assetId)}</option>`)}
          </select>
          <button>Send</button>
        </form>
      </section>
      <h2>Inbox</h2>
      <iframe src="/inbox" title="Inbox"></iframe>
    </main>`,
  );
}

export function renderInbox(emails: ReceivedEmail[]): string {
  const rows = emails.map(
    (email, index) =>
      html`<section class="email">
        <div>
          <a href="/inbox/${String(index)}" target="_blank">${email.subject}</a>
          <p>${email.to} · ${email.receivedAt.toLocaleTimeString()}</p>
        </div>
        <code>${findCode(email)}</code>
      </section>`,
  );
  return renderDocument(
    rows.length > 0 ? html`${rows.slice(-INBOX_LENGTH).reverse()}` : html`<section>No email yet.</section>`,
  );
}

export function renderSideBySide(): string {
  return renderDocument(
    html`<div class="side-by-side">
      ${ROLES.map((role) => html`<iframe src="/phones/${role}" title="${role}" allow="clipboard-read *; clipboard-write *"></iframe>`)}
      <iframe src="/" title="Controls"></iframe>
    </div>`,
  );
}
