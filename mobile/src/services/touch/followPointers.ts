import type { Contact, Fingers } from './fingers';

/**
 * Reports a browser's fingers and mouse drags that start on an element. Gives the way to stop.
 * The element is measured only as a finger lands, since that can make the browser lay the page out.
 */
export function followPointers(area: HTMLElement, fingers: () => Fingers): () => void {
  const corners = new Map<number, DOMRect>();
  const unreported = new Map<number, Contact>();
  let following: AbortController | undefined;

  function contactOf({ pointerId: id, clientX, clientY }: PointerEvent, { left, top }: DOMRect): Contact {
    return { id, x: clientX - left, y: clientY - top, absoluteX: clientX, absoluteY: clientY };
  }

  function reportMoves(): void {
    for (const contact of unreported.values()) fingers().move(contact);
    unreported.clear();
  }

  function move(event: PointerEvent): void {
    const corner = corners.get(event.pointerId);
    if (!corner) return;
    // A browser sends moves just before a frame, so this delays nothing, and a pinch's two fingers move things once.
    if (unreported.size === 0) requestAnimationFrame(reportMoves);
    unreported.set(event.pointerId, contactOf(event, corner));
  }

  function leave({ pointerId, type }: PointerEvent): void {
    if (!corners.delete(pointerId)) return;
    if (corners.size === 0) following?.abort();
    reportMoves();
    fingers().leave(pointerId, type === 'pointerup');
  }

  function land(event: PointerEvent): void {
    const box = area.getBoundingClientRect();
    const contact = contactOf(event, box);
    // As on a phone, a child that hangs over the edge takes no touch there.
    const isInside = contact.x >= 0 && contact.x <= box.width && contact.y >= 0 && contact.y <= box.height;
    if (event.button !== 0 || !isInside) return;
    if (corners.size === 0) {
      following = new AbortController();
      // On the window, because a finger may leave the element, or outlast the child that it landed on.
      const options = { capture: true, passive: true, signal: following.signal };
      window.addEventListener('pointermove', move, options);
      window.addEventListener('pointerup', leave, options);
      window.addEventListener('pointercancel', leave, options);
    }
    corners.set(contact.id, box);
    fingers().land(contact);
  }

  area.addEventListener('pointerdown', land);
  return () => {
    area.removeEventListener('pointerdown', land);
    following?.abort();
    unreported.clear();
  };
}
