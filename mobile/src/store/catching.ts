import { catchVisitor, type CatchOutcome, type Visitor } from '@space-visitors/domain';
import { create } from 'zustand';
import { isPlusNow } from './entitlement';
import { takeStep } from './steps';

export interface Greeting {
  visitorId: string;
  outcome: CatchOutcome;
}

/** The catch that the Visitor screen has yet to celebrate. It is not in the link, so no link can show one. */
export const useGreeting = create<Greeting | null>(() => null);

let isCatching = false;

/** Stores the meeting before anything celebrates it. Gives false, and does nothing, while another catch is being stored. */
export async function greet(visitor: Visitor): Promise<boolean> {
  if (isCatching) return false;
  isCatching = true;
  let greeting: Greeting | null = null;
  try {
    await takeStep((before, stamp) => {
      const { progress, outcome } = catchVisitor(before, visitor, stamp, isPlusNow());
      greeting = { visitorId: visitor.id, outcome };
      return progress;
    });
  } finally {
    isCatching = false;
  }
  useGreeting.setState(greeting, true);
  return true;
}

export function endGreeting(): void {
  useGreeting.setState(null, true);
}
