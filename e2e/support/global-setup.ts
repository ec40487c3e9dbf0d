import { execFileSync } from 'node:child_process';
import { readdirSync, statSync, utimesSync } from 'node:fs';
import path from 'node:path';
import { APP_EXPORT_DIRECTORY, ROOT_DIRECTORY } from './directories.ts';

interface Build {
  workspace: string;
  sources: string[];
  command: string[];
  outputDirectory: string;
}

const SHARED_SOURCES = ['packages/domain/src', 'packages/stellar/src'];
const BUILDS: Record<string, Build> = {
  app: {
    workspace: 'dev/mobile',
    sources: ['apps/mobile/app', 'apps/mobile/src', 'dev/mobile/src'],
    command: ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', APP_EXPORT_DIRECTORY],
    outputDirectory: APP_EXPORT_DIRECTORY,
  },
  console: {
    workspace: 'apps/admin',
    sources: ['apps/admin/src'],
    command: ['vite', 'build'],
    outputDirectory: path.join(ROOT_DIRECTORY, 'apps/admin/dist'),
  },
};

function getModificationTime(file: string) {
  return statSync(path.resolve(ROOT_DIRECTORY, file), { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

function listFiles(directory: string, recursive: boolean) {
  const names = readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive, encoding: 'utf8' });
  return names
    .filter((name) => /\.(tsx?|js|json|css|html)$/.test(name))
    .map((name) => path.join(directory, name));
}

function listSourceFiles({ workspace, sources }: Build) {
  const sourceFiles = [...sources, ...SHARED_SOURCES].flatMap((directory) => listFiles(directory, true));
  return [...sourceFiles, ...listFiles(workspace, false), 'package-lock.json'];
}

function buildIfStale(build: Build) {
  const outputFile = path.join(build.outputDirectory, 'index.html');
  const builtAt = getModificationTime(outputFile);
  if (listSourceFiles(build).every((file) => getModificationTime(file) < builtAt)) return;

  const startedAt = new Date();
  execFileSync('npx', build.command, {
    cwd: path.join(ROOT_DIRECTORY, build.workspace),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  // A source file that was saved during the build must count as newer than the output.
  utimesSync(outputFile, startedAt, startedAt);
}

/** `E2E_BUILDS` names the builds to bring up to date; the default is all of them. */
export default function buildFrontends() {
  const names = process.env.E2E_BUILDS?.split(',');
  for (const [name, build] of Object.entries(BUILDS)) {
    if (!names || names.includes(name)) buildIfStale(build);
  }
}
