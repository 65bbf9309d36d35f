const { transformSync } = require('esbuild');

/** For code that needs only its modules and JSX converted, where Babel would take most of a first run. */
module.exports = {
  process: (source, file, { transformerConfig: { platform } }) =>
    transformSync(source, {
      format: 'cjs',
      loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      define: { 'process.env.EXPO_OS': `"${platform}"`, 'import.meta.url': '"file:///"' },
    }),
};
