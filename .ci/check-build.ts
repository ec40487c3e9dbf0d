// Fails if the source maps of `npm run build` list a module from dev/.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const DEV_MODULE = /^dev\/|node_modules\/@tramo\/dev-/;

const BUILDS = [
  { name: 'Server', outputDirectory: 'apps/server/dist', entry: 'apps/server/src/main.ts' },
  { name: 'Console', outputDirectory: 'apps/admin/dist', entry: 'apps/admin/src/main.tsx' },
  { name: 'iOS', outputDirectory: 'apps/mobile/dist/_expo/static/js/ios', entry: 'apps/mobile/index.ts' },
  {
    name: 'Android',
    outputDirectory: 'apps/mobile/dist/_expo/static/js/android',
    entry: 'apps/mobile/index.ts',
  },
];

/** Returns paths relative to the repository. Metro's sources start at its root, and Vite's at the map. */
function readSources(mapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  return sources.map((source) => {
    const baseDirectory = source.startsWith('/') ? ROOT_DIRECTORY : path.dirname(mapPath);
    return path.relative(ROOT_DIRECTORY, path.join(baseDirectory, source));
  });
}

function listModules(outputDirectory: string): string[] {
  if (!existsSync(outputDirectory)) return [];
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => readSources(path.join(outputDirectory, name)));
}

for (const { name, outputDirectory, entry } of BUILDS) {
  const modules = listModules(path.join(ROOT_DIRECTORY, outputDirectory));
  const problems = modules.filter((module) => DEV_MODULE.test(module)).map((module) => `contains ${module}`);
  // Finding the entry shows that the maps exist and that their paths are resolved correctly.
  if (!modules.includes(entry)) problems.push(`no source map lists ${entry}; run "npm run build"`);

  for (const problem of problems) console.error(`${name}: ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
  else console.log(`${name}: ${modules.length} modules, none from dev/`);
}
