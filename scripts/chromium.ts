import which from 'which';

/** Returns `CHROMIUM_PATH` if set, otherwise the `chromium` on PATH. Throws if there is neither. */
export function getChromiumPath(): string {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium');
}
