import { defineConfig } from 'vite';
import manifest from './package.json' with { type: 'json' };

export default defineConfig({
  // The workspace packages are TypeScript source, so they are bundled, with their own dependencies.
  ssr: {
    noExternal: true,
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@tramo/')),
  },
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    rolldownOptions: {
      input: { main: 'src/main.ts', 'prepare-network': 'src/network-setup/main.ts' },
      // TypeORM identifies migrations and entities by class name.
      output: { keepNames: true },
    },
  },
});
