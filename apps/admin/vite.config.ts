import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import react from '@vitejs/plugin-react';
import pdfjsPackage from 'pdfjs-dist/package.json' with { type: 'json' };
import { defineConfig, type Plugin } from 'vite';

/** PDF.js fetches these by name. Without them it omits scanned images and CJK text from a page. */
const copyPdfResources: Plugin = {
  name: 'copy-pdf-resources',
  async writeBundle() {
    const outputDirectory = join(import.meta.dirname, 'dist/assets', `pdfjs-${pdfjsPackage.version}`);
    for (const name of ['cmaps', 'standard_fonts', 'wasm']) {
      await cp(new URL(name, import.meta.resolve('pdfjs-dist/package.json')), join(outputDirectory, name), {
        recursive: true,
      });
    }
  },
};

export default defineConfig({
  base: '/console/',
  plugins: [react(), copyPdfResources],
  // The Content-Security-Policy allows no data: URLs, so no asset may be inlined.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 800, sourcemap: true },
});
