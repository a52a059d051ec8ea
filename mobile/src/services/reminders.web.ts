// A page cannot show a notification at a set time without a push service.
export const CAN_REMIND = false;

export async function askToRemind(): Promise<boolean> {
  return false;
}

export async function mayRemind(): Promise<boolean> {
  return false;
}

export async function setReminder(): Promise<void> {}
