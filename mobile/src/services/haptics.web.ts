/** A browser's only haptic is a buzz, too rough for every tap. */
export function lightBump(): void {}
