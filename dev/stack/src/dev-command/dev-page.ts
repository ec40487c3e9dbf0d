import { randomUUID } from 'node:crypto';
import { getAssetCode, parseAmountInput, ROLES, shortenAddress, toDecimal, toStroops } from '@tramo/domain';
import { getAccountId, parseDestination } from '@tramo/stellar';
import express, { type ErrorRequestHandler, type Express, type Response } from 'express';
import { ApiAdmin } from '../clients/api-admin.ts';
import { createUser } from '../clients/create-user.ts';
import { XLM } from '../dev-keys.ts';
import { publishSampleRates } from '../sample-data/availability.ts';
import { DEMO_LOGINS } from '../sample-data/demo-users.ts';
import type { Stack } from '../stack.ts';
import { renderHome, renderInbox, renderSideBySide } from './dev-page-views.ts';

/** Covers an account's reserve, its trustlines and some network fees. */
const TRUSTLINE_XLM_BALANCE = toStroops('5');

/** Returns the confirmation to display. */
function sendFromFaucet(
  { network }: Stack,
  form: { address: string; amount: string; assetId: string },
): string {
  const publicKey = getAccountId(parseDestination(form.address).address);
  const amount = parseAmountInput(form.amount, 'en-US');
  if (form.assetId === XLM) {
    network.fundAccount(publicKey, amount);
  } else {
    const missingXlm = TRUSTLINE_XLM_BALANCE - network.getBalance(publicKey, XLM);
    if (missingXlm > 0n) network.fundAccount(publicKey, missingXlm);
    network.issueAsset(publicKey, form.assetId, amount);
  }
  return `Sent ${toDecimal(amount)} ${getAssetCode(form.assetId)} to ${shortenAddress(publicKey)}.`;
}

function redirectWithMessage(response: Response, message: string): void {
  response.redirect(303, `/?${new URLSearchParams({ message })}`);
}

/** Serves the test logins, the inbox, the faucet and the time control. */
export function createDevPage(stack: Stack, previewPort: number): Express {
  const app = express().use(express.urlencoded());

  // The preview uses this page's hostname, because browsers deny storage to a cross-site frame.
  function redirectToPreview(response: Response, parameters: Record<string, string>): void {
    response.redirect(`http://${response.req.hostname}:${previewPort}/?${new URLSearchParams(parameters)}`);
  }

  app.get('/', (request, response) => response.send(renderHome(stack, request.query.message?.toString())));
  app.get('/dev-page.css', (_request, response) =>
    response.sendFile('dev-page.css', { root: import.meta.dirname }),
  );
  app.get('/side-by-side', (_request, response) => response.send(renderSideBySide()));
  app.get('/inbox', (_request, response) => response.set('Refresh', '5').send(renderInbox(stack.mail.inbox)));
  app.get('/inbox/:index', (request, response) =>
    response.send(stack.mail.inbox[Number(request.params.index)]?.html),
  );

  app.get('/phones/new', (_request, response) => redirectToPreview(response, { phone: randomUUID() }));
  for (const role of ROLES) {
    app.get(`/phones/${role}`, async (_request, response) => {
      const { mnemonic, token } = await createUser(stack, { ...DEMO_LOGINS[role], xlm: '0' });
      redirectToPreview(response, { phone: role, mnemonic, token });
    });
  }

  app.post('/faucet', (request, response) =>
    redirectWithMessage(response, sendFromFaucet(stack, request.body)),
  );
  app.post('/time', async (request, response) => {
    stack.network.advanceTime(Number(request.body.seconds));
    await publishSampleRates(await ApiAdmin.signIn(stack));
    redirectWithMessage(response, `Advanced to ${stack.network.getTime().toLocaleString()}.`);
  });

  const showError: ErrorRequestHandler = (error: Error, _request, response, _next) =>
    redirectWithMessage(response, error.message);
  return app.use(showError);
}
