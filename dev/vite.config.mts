import path from 'node:path';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const resolvePath = (relativePath: string) => path.resolve(import.meta.dirname, relativePath);

export default defineConfig({
  root: resolvePath('.'),
  appType: 'mpa',
  plugins: [
    rnw({ babel: { plugins: ['react-native-worklets/plugin'] } }),
    // rnw defines `global` as `window`, which the audio worker and worklet do not have.
    { name: 'define-global', config: () => ({ define: { global: 'globalThis' } }) },
  ],
  resolve: { alias: { '@': resolvePath('../src') } },
  server: { cors: false },
  build: {
    outDir: resolvePath('build/page'),
    // Test failures then show readable stack traces.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { input: [resolvePath('index.html'), resolvePath('app.html')] },
  },
});
