export async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touches, several at once, sent through the browser's own input. Needs `test.use({ hasTouch: true })`. */
export async function handOn(page) {
  const device = await page.context().newCDPSession(page);
  const down = new Map();
  let nextId = 0;
  const send = (type, touchPoints) => device.send('Input.dispatchTouchEvent', { type, touchPoints });

  /** A place is a point or a testID. Waits, as a click does, until nothing covers the element. */
  async function pointOf(place) {
    if (typeof place !== 'string') return place;
    const element = page.getByTestId(place).last();
    await element.scrollIntoViewIfNeeded();
    await page.getByTestId('tap-pause').waitFor({ state: 'detached' });
    return middleOf(element);
  }

  /** Moves fingers together: each of `moves` is `[finger, to]`. */
  async function slide(moves, steps = 8) {
    const starts = moves.map(([{ id }]) => down.get(id));
    for (let step = 1; step <= steps; step++) {
      moves.forEach(([{ id }, to], index) => {
        const { x, y } = starts[index];
        down.set(id, { id, x: x + ((to.x - x) * step) / steps, y: y + ((to.y - y) * step) / steps });
      });
      await send('touchMove', [...down.values()]);
    }
  }

  /** Puts a finger down and leaves it there. By default it is a thumb that holds the device. */
  async function hold(place = { x: 4, y: 300 }) {
    const id = nextId++ % 16;
    if (down.has(id)) return hold(place);
    down.set(id, { id, ...(await pointOf(place)) });
    await send('touchStart', [...down.values()]);
    const finger = {
      id,
      slideTo: (to, steps?) => slide([[finger, to]], steps),
      async lift() {
        const point = down.get(id);
        down.delete(id);
        await send('touchEnd', [point]);
      },
    };
    return finger;
  }

  async function tap(place) {
    await (await hold(place)).lift();
  }

  async function drag(from, to) {
    const finger = await hold(from);
    await finger.slideTo(to);
    await finger.lift();
  }

  return { hold, tap, drag, slide };
}
