import { emptyHand, landFinger, moveFinger, removeFinger, type Contact, type MoveListeners } from './fingers';
import { noteAction } from './taps';

const COAST_SECONDS = 0.25;

function contactOf({ identifier: id, clientX: x, clientY: y }: Touch): Contact {
  return { id, x, y, absoluteX: x, absoluteY: y };
}

/** The list that one finger alone would have scrolled from here. */
function listAround(element: Element | null, isSideways: boolean): Element | null {
  if (!element) return null;
  const { touchAction, overflowX, overflowY } = getComputedStyle(element);
  if (touchAction === 'none' || touchAction === (isSideways ? 'pan-y' : 'pan-x')) return null;
  const hasMore = isSideways ? element.scrollWidth > element.clientWidth : element.scrollHeight > element.clientHeight;
  const scrolls = hasMore && ['auto', 'scroll'].includes(isSideways ? overflowX : overflowY);
  return scrolls ? element : listAround(element.parentElement, isSideways);
}

/**
 * A browser takes any two touches for a pinch, and zooms the page. While only one of them moves, this scrolls with that
 * one instead. Returns a function that stops it.
 */
export function scrollBesideThumb(): () => void {
  const hand = emptyHand();
  let moved: Element | null = null;
  let list: Element | null = null;
  let isOurs = false;

  const listeners: MoveListeners = {
    onDragStart(drag) {
      list = listAround(moved, Math.abs(drag.translationX) > Math.abs(drag.translationY));
      if (list) noteAction(drag);
    },
    onDrag({ changeX, changeY }) {
      if (isOurs) list?.scrollBy(-changeX, -changeY);
    },
    onDragEnd({ velocityX, velocityY }, isLifted) {
      if (!isOurs || !isLifted) return;
      list?.scrollBy({ left: -velocityX * COAST_SECONDS, top: -velocityY * COAST_SECONDS, behavior: 'smooth' });
    },
    // Two fingers that both move are left to the browser, for those who need the page larger.
    onPinch: () => (isOurs = false),
  };

  function land({ touches, changedTouches, timeStamp }: TouchEvent): void {
    // A touch whose element has left the page never reports its end.
    if (touches.length === 1) Object.assign(hand, emptyHand());
    for (const touch of changedTouches) landFinger(hand, contactOf(touch), timeStamp);
  }

  function move(event: TouchEvent): void {
    isOurs = event.touches.length > 1 && event.cancelable && hand.moving.length < 2;
    if (event.touches.length === 1) return;
    for (const touch of event.changedTouches) {
      moved = touch.target instanceof Element ? touch.target : null;
      moveFinger(hand, contactOf(touch), event.timeStamp, listeners);
    }
    if (isOurs) event.preventDefault();
  }

  function leave({ type, changedTouches, timeStamp }: TouchEvent): void {
    for (const touch of changedTouches) removeFinger(hand, touch.identifier, type === 'touchend', timeStamp, listeners);
  }

  const stop = new AbortController();
  const options = { capture: true, signal: stop.signal };
  window.addEventListener('touchstart', land, options);
  window.addEventListener('touchmove', move, { ...options, passive: false });
  window.addEventListener('touchend', leave, options);
  window.addEventListener('touchcancel', leave, options);
  return () => stop.abort();
}
