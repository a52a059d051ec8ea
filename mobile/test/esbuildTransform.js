const { transformSync } = require('esbuild');

/** For code that needs none of Babel's plugins in a test. Babel's time is most of a run with an empty cache. */
exports.process = (source, path, { transformerConfig: { platform } }) =>
  transformSync(source, {
    sourcefile: path,
    loader: path.endsWith('.ts') ? 'ts' : 'tsx',
    format: 'cjs',
    jsx: 'automatic',
    sourcemap: true,
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    // As Babel does, leave out a class field that is only a type.
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
