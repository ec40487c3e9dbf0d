import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { DAY_MS } from '@tramo/domain';
import getPort from 'get-port';
import { ApiAdmin } from '../clients/api-admin.ts';
import { getAppEnvironment } from '../dev-keys.ts';
import { resolveProjectPath } from '../paths.ts';
import { configureSampleAvailability, publishSampleRates } from '../sample-data/availability.ts';
import { createDemoHistory, DEMO_HISTORY_DAYS } from '../sample-data/demo-history.ts';
import { type Stack, startStack } from '../stack.ts';
import { DEV_DATABASE_NAME, hasDevData, LEDGER_FILE, markSetupComplete, resetDevData } from './dev-data.ts';
import { createDevPage } from './dev-page.ts';
import { exitWithError } from './exit-with-error.ts';

const LEDGER_INTERVAL_MS = 2000;
const SETUP_LEDGER_INTERVAL_MS = 100;

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return process.env.DEV_HOST ?? lanAddress?.address ?? '127.0.0.1';
}

async function createDemoData(stack: Stack, admin: ApiAdmin): Promise<void> {
  console.log('Creating the demo data…');
  const ledgerTimer = setInterval(() => stack.network.closeLedger(), SETUP_LEDGER_INTERVAL_MS);
  await configureSampleAvailability(admin);
  await createDemoHistory(stack);
  clearInterval(ledgerTimer);
  await markSetupComplete();
}

async function startDevStack(apiUrl: URL, previewPort: number): Promise<Stack> {
  const isFirstStart = !(await hasDevData());
  if (isFirstStart) await resetDevData();

  console.log('Building the console…');
  execSync('npm run build --workspace @tramo/admin', { cwd: resolveProjectPath('.') });

  console.log('Starting the local network, the SMTP server and the API…');
  const previewHosts = ['localhost', '127.0.0.1', apiUrl.hostname];
  const stack = await startStack({
    databaseName: DEV_DATABASE_NAME,
    dataFile: LEDGER_FILE,
    ledgerIntervalMs: LEDGER_INTERVAL_MS,
    genesisOffsetSeconds: (-DEMO_HISTORY_DAYS * DAY_MS) / 1000,
    onOutputLine: console.log,
    environment: {
      HOST: '0.0.0.0',
      PORT: apiUrl.port,
      PUBLIC_URL: apiUrl.origin,
      CORS_ORIGINS: previewHosts.map((host) => `http://${host}:${previewPort}`).join(','),
      TASK_INTERVAL_MS: '250',
    },
  });
  const admin = await ApiAdmin.signIn(stack);
  if (isFirstStart) await createDemoData(stack, admin);
  await publishSampleRates(admin);
  return stack;
}

/** Runs Expo on this terminal, where it prints the QR code, until it exits. */
async function runExpo(apiUrl: URL, port: number): Promise<void> {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [expoCli, 'start', '--port', String(port)], {
    cwd: resolveProjectPath('dev/mobile'),
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: apiUrl.hostname,
      ...process.env,
      ...getAppEnvironment(apiUrl.origin),
    },
  });
  process.once('exit', () => expo.kill());
  await once(expo, 'exit');
}

async function runDevCommand(): Promise<void> {
  const apiUrl = new URL(`http://${getLanHost()}:${await getPort({ port: 3000 })}`);
  const devPagePort = await getPort({ port: 3001 });
  const previewPort = await getPort({ port: 8081 });

  const stack = await startDevStack(apiUrl, previewPort);
  await once(createDevPage(stack, previewPort).listen(devPagePort, '127.0.0.1'), 'listening');
  console.log(`
Tramo is running. Ctrl-C stops everything.
  Dev page         http://127.0.0.1:${devPagePort}  (test logins, inbox, faucet, advance time)
  Browser preview  http://localhost:${previewPort}
  Admin console    ${stack.apiUrl}/console
  API docs         ${stack.apiUrl}/docs
  Phone            scan Expo's QR code with a development build; it calls ${apiUrl.origin}
`);
  await runExpo(apiUrl, previewPort);
  await stack.stop();
}

// process.exit runs the "exit" listeners that stop the child processes.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(0));
await runDevCommand().catch(exitWithError);
process.exit(0);
