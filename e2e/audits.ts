import axe from 'axe-core';

// Each audit looks at the screen as it stands, and returns a line for each fault.

/** Runs in the page, and leaves there what the audits share. */
function addTools() {
  const isDrawn = (element) => element.checkVisibility({ visibilityProperty: true });
  const isExposed = (element) => isDrawn(element) && !element.closest('[aria-hidden=true], [inert], #announcements');
  const all = (selector) => [...document.querySelectorAll(selector)];
  const ancestors = (element) => (element ? [element, ...ancestors(element.parentElement)] : []);
  window.tools = {
    all,
    ancestors,
    isDrawn,
    controls: () => all('button, a, input, textarea, [role=tab], [role=radio], [role=switch]').filter(isExposed),
    labelled: () => all('[aria-label]').filter(isExposed),
    texts: () => all('#root :is(div, [role=heading])[dir]').filter((text) => isExposed(text) && text.textContent),
    scrolls: (element, axis) => /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]),
    name: (element) => `"${element.ariaLabel ?? element.textContent.slice(0, 40)}"`,
  };
}

/** The page's policy forbids a script tag. */
export async function prepareAudits(page) {
  await page.addInitScript(axe.source);
  await page.addInitScript(addTools);
}

export function axeFindings(page) {
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    // axe takes the Korean "3단계" for one word, and so misses the "3" on the button in it.
    const isKoreanCounter = (id, { target: [selector] }) => {
      const { innerText, ariaLabel } = document.querySelector(selector);
      const isFigure = id === 'label-content-name-mismatch' && /^\d+$/.test(innerText);
      return isFigure && new RegExp(`\\b${innerText}[가-힣]`).test(ariaLabel);
    };
    return violations.flatMap(({ id, impact, nodes }) =>
      nodes
        .filter((node) => !isKoreanCounter(id, node))
        .map(({ html }) => `${impact} ${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
    );
  });
}

/** axe passes over text on a gradient or near a picture. This holds it against each colour of its ground. */
export function faintTexts(page) {
  return page.evaluate(() => {
    const { texts, ancestors, name } = window.tools;
    const opaqueColours = (css) => css.match(/rgb\(.*?\)/g) ?? [];
    const luminance = (colour) => {
      const [red, green, blue] = colour.match(/\d+/g).map((byte) => ((byte / 255 + 0.055) / 1.055) ** 2.4);
      return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
    };
    const groundOf = (box) => [
      ...opaqueColours(getComputedStyle(box).backgroundColor),
      ...[...box.children].flatMap((child) => opaqueColours(getComputedStyle(child).backgroundImage)),
    ];
    return texts().flatMap((text) => {
      const ink = luminance(getComputedStyle(text).color);
      return ancestors(text)
        .map(groundOf)
        .find((colours) => colours.length > 0)
        .filter((ground) => Math.max(ink / luminance(ground), luminance(ground) / ink) < 4.5)
        .map((ground) => `${name(text)} is faint on ${ground}`);
    });
  });
}

/** For Japanese and Korean, where a Latin word is a word left in English. */
export function untranslatedLabels(page) {
  return page.evaluate(() => {
    const { controls, labelled, name } = window.tools;
    return [...new Set([...controls(), ...labelled()])]
      .filter((element) => !element.dataset.testid?.startsWith('language-'))
      .filter(({ ariaLabel }) => !ariaLabel?.trim() || /[a-z]{2}/i.test(ariaLabel.replace('NASA', '')))
      .map((element) => `${name(element)} has no label in this language`);
  });
}

export function smallTargets(page) {
  return page.evaluate(() => {
    const { controls, name } = window.tools;
    return controls()
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 56)
      .map((control) => `${name(control)} is ${control.offsetWidth}×${control.offsetHeight}`);
  });
}

/** Whatever Tab or a screen reader reaches, a finger must reach too, by scrolling if need be. */
export function unreachableControls(page) {
  return page.evaluate(() => {
    const { all, ancestors, controls, isDrawn, name, scrolls } = window.tools;
    const middle = (element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return [x + width / 2, y + height / 2];
    };
    function isUnderFinger(control) {
      const scrollers = ancestors(control.parentElement).filter((box) => scrolls(box, 'X') || scrolls(box, 'Y'));
      const places = scrollers.map((box) => [box.scrollLeft, box.scrollTop]);
      for (const box of scrollers) {
        const [[x, y], [boxX, boxY]] = [middle(control), middle(box)];
        box.scrollBy(scrolls(box, 'X') ? x - boxX : 0, scrolls(box, 'Y') ? y - boxY : 0);
      }
      // A disabled control lets taps through to its parent.
      const owner = control.ariaDisabled ? control.parentElement : control;
      const isHit = owner.contains(document.elementFromPoint(...middle(control)));
      scrollers.forEach((box, i) => ([box.scrollLeft, box.scrollTop] = places[i]));
      return isHit;
    }
    const tabStops = all('[tabindex="0"]').filter((stop) => isDrawn(stop) && !stop.closest('[inert]'));
    return [...new Set([...controls(), ...tabStops])]
      .filter((control) => control.closest('[aria-hidden=true]') || !isUnderFinger(control))
      .map((control) => `${name(control)} is hidden but can take focus`);
  });
}

export function runningAnimations(page) {
  return page.evaluate(() => document.getAnimations().map(({ effect }) => `${window.tools.name(effect.target)} moves`));
}

/** Text that is cut off, spills out of its card, lies on other text, or breaks inside a word. */
export function spoiltTexts(page) {
  return page.evaluate(() => {
    const { ancestors, name, scrolls, texts } = window.tools;
    const SLACK = 2;
    const AXES = { X: ['left', 'right'], Y: ['top', 'bottom'] };
    const faults = [];

    /** The words' own boxes, less the room that a font keeps over and under its letters. */
    function wordBoxes(text) {
      const walker = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
      const boxes = [];
      while (walker.nextNode()) {
        for (const { 0: word, index } of walker.currentNode.data.matchAll(/[^\s\u00AD\u200B/-]+/g)) {
          const range = new Range();
          range.setStart(walker.currentNode, index);
          range.setEnd(walker.currentNode, index + word.length);
          const pieces = [...range.getClientRects()];
          if (pieces.length > 1 && text.textContent[index - 1] !== '\u00AD') faults.push(`"${word}" is broken`);
          for (const { left, right, top, bottom, height } of pieces) {
            boxes.push({ left, right, top: top + height * 0.15, bottom: bottom - height * 0.15 });
          }
        }
      }
      return boxes;
    }

    /** What is in view of a word. Only a scrolling box may hide any of it. */
    function trim(word, text) {
      for (const [axis, [from, to]] of Object.entries(AXES)) {
        let canScroll = false;
        for (const box of ancestors(text.parentElement)) {
          const { overflow, borderTopWidth } = getComputedStyle(box);
          if (overflow === 'visible' && borderTopWidth === '0px') continue;
          const edges = box.getBoundingClientRect();
          canScroll ||= scrolls(box, axis);
          const isOut = word[from] < edges[from] - SLACK || word[to] > edges[to] + SLACK;
          if (isOut && !canScroll) faults.push(`${name(text)} does not fit`);
          if (scrolls(box, axis)) {
            if (box[axis === 'X' ? 'clientWidth' : 'clientHeight'] < 112) faults.push(`${name(text)} has no room`);
            [word[from], word[to]] = [Math.max(word[from], edges[from]), Math.min(word[to], edges[to])];
          }
        }
      }
      return word;
    }

    const overlap = (a, b) =>
      Object.values(AXES).every(([from, to]) => Math.min(a[to], b[to]) - Math.max(a[from], b[from]) > SLACK);
    const words = texts().flatMap((text) => wordBoxes(text).map((word) => ({ text, ...trim(word, text) })));
    words.forEach((word, i) => {
      const other = words.slice(i).find((later) => later.text !== word.text && overlap(word, later));
      if (other) faults.push(`${name(word.text)} lies on ${name(other.text)}`);
    });
    return [...new Set(faults)];
  });
}

/** At twice the size, only large type may stop short, and the labels within `repeated`. */
export function cappedTexts(page, repeated) {
  return page.evaluate((repeated) => {
    const { name, texts } = window.tools;
    return texts().flatMap((text) => {
      const size = parseFloat(getComputedStyle(text).fontSize);
      // The Reader sets its words in px, already enlarged, so they are held to the floor for large type.
      const usual = 16 * Number(text.style.fontSize.match(/([\d.]+)rem/)?.[1] ?? Infinity);
      const isEnough = size >= (usual >= 20 ? 28 : 2 * usual - 0.1);
      return isEnough || text.closest(repeated) ? [] : [`${name(text)} grows from ${usual} to only ${size}`];
    });
  }, repeated);
}
