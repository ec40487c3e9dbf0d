import { type ChildProcess, spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import getPort from 'get-port';
import { resolveProjectPath } from './paths.ts';
import { waitUntil } from './wait-until.ts';

export type Environment = Record<string, string>;

export interface ServerOptions {
  /** Runs the output of `npm run build` and not the source. */
  useBuild?: boolean;
  onOutputLine?: (line: string) => void;
}

const SERVER_DIRECTORY = resolveProjectPath('apps/server');
const SOURCE_LOADER_ARGUMENTS = ['--import', '@swc-node/register/esm-register'];

/** Prefers a port below the ephemeral range, which no outgoing connection takes while the server starts. */
export function findFreePort(): Promise<number> {
  return getPort({ port: Array.from({ length: 10 }, () => randomInt(12_000, 32_000)) });
}

/** The unchanged production server, running as a child process. */
export class ServerProcess {
  /** Every line of stdout and stderr, across restarts. */
  readonly outputLines: string[] = [];
  readonly url: string;
  private child: ChildProcess | undefined;

  constructor(
    private readonly environment: Environment,
    private readonly options: ServerOptions,
  ) {
    this.url = `http://127.0.0.1:${environment.PORT}`;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** Starts the process and waits until it is ready. `overrides` apply to this start only. */
  async start(overrides: Environment = {}): Promise<void> {
    const nodeArguments = this.options.useBuild
      ? ['dist/main.js']
      : [...SOURCE_LOADER_ARGUMENTS, 'src/main.ts'];
    const child = spawn(process.execPath, nodeArguments, {
      cwd: SERVER_DIRECTORY,
      env: { ...this.environment, ...overrides },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    const killChild = (): void => void child.kill('SIGKILL');
    process.once('exit', killChild);
    child.once('close', () => {
      process.off('exit', killChild);
      this.child = undefined;
    });
    this.child = child;
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => this.recordLine(line));
    }
    await waitUntil(`the server at ${this.url} is ready`, () => this.checkReadiness());
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (!this.child) return;
    const closed = once(this.child, 'close');
    this.child.kill(signal);
    await closed;
  }

  private recordLine(line: string): void {
    this.outputLines.push(line);
    this.options.onOutputLine?.(line);
  }

  private checkReadiness(): Promise<boolean> {
    if (!this.child) throw new Error(`The server exited:\n${this.outputLines.slice(-30).join('\n')}`);
    return fetch(`${this.url}/ready`, { method: 'HEAD' }).then(
      (response) => response.ok,
      () => false,
    );
  }
}
