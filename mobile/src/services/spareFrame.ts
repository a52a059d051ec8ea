/** A phone draws on another thread, so every frame has room for a job. */
export function onSpareFrame(job: () => void): void {
  requestAnimationFrame(job);
}
