import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';

const resolvePath = (path) => fileURLToPath(new URL(path, import.meta.url));

/** Libraries publish their browser implementation as NAME.web.js. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const PAGES = ['index.html', 'phone.html'];

/** React Native code keeps JSX in .js files, which Vite otherwise parses as plain JavaScript. */
const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules\/(?!react-native-circular-progress)/ } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } }),
  },
};

export default defineConfig({
  root: resolvePath('.'),
  plugins: [jsxPlugin],
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    entries: PAGES,
    // Only jsxPlugin's output imports this, so Vite's first scan would miss it and then reload.
    include: ['react/jsx-runtime'],
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: { '.js': 'jsx' } },
  },
  server: { port: 5173, strictPort: true },
  build: { rolldownOptions: { input: PAGES.map(resolvePath) } },
});
