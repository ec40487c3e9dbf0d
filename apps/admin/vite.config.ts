import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // The Content-Security-Policy allows no data: URLs, so no asset may be inlined.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 800 },
});
