import { readFileSync, existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import ts from 'typescript';

const SOURCE = join(__dirname, '../../src');
const GLOBALS = ['Date', 'fetch', 'setTimeout', 'clearTimeout'];
const compilerOptions = { module: ts.ModuleKind.CommonJS, target: ts.ScriptTarget.ES2022 };

const compiled = new Map();
const packages = new Map();

function once(cache, key, make) {
  if (!cache.has(key)) cache.set(key, make());
  return cache.get(key);
}

function compile(path) {
  const file = existsSync(`${path}.ts`) ? `${path}.ts` : join(path, 'index.ts');
  const { outputText } = ts.transpileModule(readFileSync(file, 'utf8'), { compilerOptions });
  const run = new Function('require', 'exports', ...GLOBALS, `${outputText}\n//# sourceURL=${file}`);
  return { run, folder: dirname(file) };
}

/**
 * Gives a `require` for one run of the app: its own modules start afresh, with the given native modules and globals.
 * Each file is compiled once, so a launch is cheap enough to repeat ten thousand times, which Jest's is not.
 */
export function loadApp(nativeModules, globals) {
  const modules = new Map();
  const requireFrom = (folder) => (name) => {
    if (name in nativeModules) return nativeModules[name];
    if (!/^(@\/|\.)/.test(name)) return once(packages, name, () => ({ __esModule: true, ...require(name) }));
    const path = name.startsWith('@/') ? join(SOURCE, name.slice(2)) : join(folder, name);
    return once(modules, path, () => {
      const source = once(compiled, path, () => compile(path));
      const exports = {};
      source.run(requireFrom(source.folder), exports, ...GLOBALS.map((global) => globals[global]));
      return exports;
    });
  };
  return requireFrom(SOURCE);
}
