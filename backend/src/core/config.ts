import { existsSync, readFileSync, statSync } from 'node:fs';
import { isIP } from 'node:net';
import path from 'node:path';
import dotenv from 'dotenv';
import * as v from 'valibot';

const REPO_ROOT = path.resolve(__dirname, '../../..');
export const WEB_DIR = path.join(REPO_ROOT, 'mobile/dist');

const SHARED_KEY = 'DEMO_KEY';

export interface Config {
  port: number;
  host: string;
  nasaApiKey: string;
  neowsBaseUrl: string;
  dataDir: string;
}

function setting(
  fallback: string,
  isValid: (value: string) => boolean,
  rule: string,
): v.GenericSchema<unknown, string> {
  return v.pipe(
    v.optional(v.string(), ''),
    v.transform((value) => value.trim() || fallback),
    v.check(isValid, rule),
  );
}

function isPlainWebAddress(text: string): boolean {
  return URL.canParse(text) && /^https?:\/\/[^@?#\s]+$/i.test(text);
}

function canBeFolder(dir: string): boolean {
  const absolute = path.resolve(REPO_ROOT, dir);
  return !existsSync(absolute) || statSync(absolute).isDirectory();
}

const SettingsSchema = v.object({
  PORT: setting('8000', (port) => /^\d+$/.test(port) && Number(port) <= 65_535, 'a whole number from 0 to 65535'),
  HOST: setting(
    '127.0.0.1',
    (host) => isIP(host) > 0 || /^[a-z][a-z0-9.-]*$/i.test(host),
    'an IP address or host name',
  ),
  NASA_API_KEY: setting(SHARED_KEY, (key) => /^[\w.-]+$/.test(key), 'a key alone, with no spaces or quotes'),
  NEOWS_BASE_URL: setting('https://api.nasa.gov', isPlainWebAddress, 'an http(s) address with no password or query'),
  DATA_DIR: setting('data', canBeFolder, 'a folder'),
});

/** An error names every bad setting but shows no value, since a key may have been pasted into the wrong one. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const { success, output, issues } = v.safeParse(SettingsSchema, env);
  if (!success) throw new Error(issues.map((issue) => `${v.getDotPath(issue)} must be ${issue.message}.`).join('\n'));
  return {
    port: Number(output.PORT),
    host: output.HOST,
    nasaApiKey: output.NASA_API_KEY,
    neowsBaseUrl: output.NEOWS_BASE_URL.replace(/\/+$/, ''),
    dataDir: path.resolve(REPO_ROOT, output.DATA_DIR),
  };
}

/** The process's environment, topped up from `.env` in the repository's root. */
export function loadEnvironment(file = path.join(REPO_ROOT, '.env')): NodeJS.ProcessEnv {
  const text = existsSync(file) ? readFileSync(file, 'utf8') : '';
  // Windows PowerShell's `>` writes UTF-16, in which no setting would be found.
  if (text.includes('\0')) throw new Error(`${file} is not UTF-8 text. Save it as UTF-8.`);
  return { ...dotenv.parse(text), ...process.env };
}

export function describeKey({ nasaApiKey }: Config): string {
  return nasaApiKey === SHARED_KEY
    ? `Using NASA's shared ${SHARED_KEY}, which allows few calls. Set NASA_API_KEY to a personal key.`
    : 'Using a personal NASA key.';
}
