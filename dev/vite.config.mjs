import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, normalizePath } from 'vite';

const here = path =>
  normalizePath(fileURLToPath(new URL(path, import.meta.url)));

// Libraries ship their browser code as `.web.*` files. Veranda has none.
const extensions = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

const worklets = {
  name: 'worklets',
  enforce: 'pre',
  async transform(source, id) {
    if (
      !id.startsWith(here('../src')) ||
      !/react-native-(reanimated|gesture-handler)/.test(source)
    ) {
      return null;
    }
    const { code, map } = await transformAsync(source, {
      filename: id,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['typescript', 'jsx'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code, map };
  },
};

export default defineConfig({
  root: here('.'),
  plugins: [worklets, react()],
  define: { __DEV__: 'true', global: 'globalThis', 'process.env': '{}' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } },
  },
});
