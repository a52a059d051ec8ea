/** Whether all of the app's files are on the device. */
export function isInstalled(): boolean {
  return true;
}

/** A phone's store installs and updates the app. */
export async function install(): Promise<void> {}

export async function restartIfReplaced(): Promise<void> {}
