import { afterPaint } from './afterPaint';

/** A frame that took longer than this to draw has no room left. */
const BUSY_MS = 8;

/**
 * Runs a job after the next frame, or if that was a busy one, after the frame that follows. On a slow device, a job's
 * script and the painting of what it made then get a frame each. Safari has no `requestIdleCallback`.
 */
export function onSpareFrame(job: () => void): void {
  void afterPaint().then(async (frameStart) => {
    if (performance.now() - frameStart > BUSY_MS) await afterPaint();
    job();
  });
}
