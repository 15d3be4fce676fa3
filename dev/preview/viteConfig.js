import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

// The libraries' own web files come first. The app has none.
const EXTENSIONS = ['.web.js', '.js', '.jsx', '.mjs', '.json'];

/** With an `apiUrl` of null, the preview hands in the fake axios adapter. */
export function createViteConfig({ apiUrl, port, mode = 'development' }) {
  const server = {
    host: '127.0.0.1',
    port,
    strictPort: port !== undefined,
    proxy: apiUrl && {
      '/api/': { target: apiUrl, rewrite: path => path.slice('/api'.length) },
    },
  };
  return {
    configFile: false,
    logLevel: 'warn',
    mode,
    root: resolvePath('..'),
    plugins: [react()],
    define: {
      global: 'globalThis',
      __DEV__: mode === 'development',
      'process.env.NODE_ENV': JSON.stringify(mode),
      'import.meta.env.HAS_BACKEND': apiUrl !== null,
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
    server,
    preview: server,
    build: {
      outDir: resolvePath(`../../build/preview-${mode}`),
      emptyOutDir: true,
      minify: mode === 'production',
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: ['index', 'phone', 'checkout'].map(name =>
          resolvePath(`../${name}.html`),
        ),
      },
    },
  };
}
