/** Takes plain sentences only. Requests are never logged, so no address or other identifier can reach a log. */
export type Log = (message: string) => void;

export const consoleLog: Log = (message) => console.log(`${new Date().toISOString()} ${message}`);

/** A system error's code, such as `EACCES`. Its message is left out: it can quote an address, and so the key. */
export function errorCode(error: unknown): string {
  const { code, cause, name } = error as NodeJS.ErrnoException;
  if (typeof code === 'string') return code;
  return cause ? errorCode(cause) : name;
}
