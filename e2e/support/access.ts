import AxeBuilder from '@axe-core/playwright';

export async function axeFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Text that runs off the screen, out of its control, or under the edge of a box that does not scroll. */
export const clippedText = (page) =>
  page.evaluate(() => {
    const found = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (texts.nextNode()) {
      const { data, parentElement } = texts.currentNode;
      const shown = parentElement.checkVisibility({
        visibilityProperty: true,
        opacityProperty: true,
      });
      range.selectNodeContents(texts.currentNode);
      const text = range.getBoundingClientRect();
      if (!data.trim() || !shown || text.width === 0) continue;
      // A line's box is taller than its glyphs.
      const slack = parseFloat(getComputedStyle(parentElement).fontSize) / 3;
      let [freeX, freeY] = [false, false];
      for (let box = parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY, textOverflow, webkitLineClamp } = getComputedStyle(box);
        const isShortened = textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
        // An ellipsis is meant, except in a screen's title.
        if (isShortened && !box.matches('h1')) break;
        freeX ||= overflowX === 'auto';
        freeY ||= overflowY === 'auto';
        const edge = box.getBoundingClientRect();
        const holds = box.matches('button, [role="radio"], [role="tab"], [role="switch"]');
        const outX = text.left < edge.left - 1 || text.right > edge.right + 1;
        const outY = text.top < edge.top - slack || text.bottom > edge.bottom + slack;
        if (
          (outX && !freeX && (holds || overflowX === 'hidden')) ||
          (outY && !freeY && (holds || overflowY === 'hidden'))
        ) {
          found.push(`clipped: "${data.slice(0, 40)}"`);
          break;
        }
      }
    }
    return found;
  });

/** Ordinary words that had to be broken across two lines. */
export const splitWords = (page) =>
  page.evaluate(() => {
    const found = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (texts.nextNode()) {
      const node = texts.currentNode;
      if (!node.parentElement.checkVisibility({ visibilityProperty: true })) continue;
      for (const { 0: word, index } of node.data.matchAll(/\b[a-z]{2,12}\b/gi)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
        if (lines.size > 1) found.push(`split: "${word}"`);
      }
    }
    return found;
  });

/** Runs in the page: notes each stop of the keyboard's focus, and what is wrong there. */
function watchFocus() {
  const layer = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document;
  const nameOf = (node) =>
    node.dataset.testid ?? `"${(node.ariaLabel ?? node.textContent).slice(0, 30)}"`;
  const ROLES = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'slider'];
  const controls = [
    ...layer.querySelectorAll(
      `button, input, textarea, ${ROLES.map((role) => `[role="${role}"]`)}`,
    ),
  ].filter(
    (node) =>
      !node.matches(':disabled, [aria-disabled="true"], [aria-hidden="true"]') &&
      node.checkVisibility({ visibilityProperty: true }),
  );
  const borders = new Map(controls.map((node) => [node, getComputedStyle(node).borderColor]));
  const focusedAtFirst = document.activeElement;
  const [unreached, problems] = [new Set(controls), new Set()];

  function inspect() {
    const node = document.activeElement;
    if (node === document.body) return;
    unreached.delete(node);
    const { outlineStyle, outlineWidth, borderColor } = getComputedStyle(node);
    const box = node.getBoundingClientRect();
    const hasRing = outlineStyle !== 'none' && outlineWidth !== '0px';
    const hasBorder = borders.has(node) && borders.get(node) !== borderColor;
    if (!layer.contains(node)) problems.add(`focus left the sheet for ${nameOf(node)}`);
    if (!hasRing && !hasBorder && node !== focusedAtFirst) {
      problems.add(`no visible focus: ${nameOf(node)}`);
    }
    const isOff =
      box.bottom <= 0 || box.top >= innerHeight || box.right <= 0 || box.left >= innerWidth;
    if (isOff || node.closest('[aria-hidden="true"]'))
      problems.add(`hidden focus: ${nameOf(node)}`);
  }

  addEventListener('keyup', inspect, true);
  const left = () => [...unreached].filter((node) => node.isConnected);
  return {
    count: controls.length,
    isDone: () => left().length === 0,
    finish() {
      removeEventListener('keyup', inspect, true);
      return [...problems, ...left().map((node) => `Tab never reaches ${nameOf(node)}`)];
    },
  };
}

/** Presses Tab until it has been round the screen, or the sheet if one is open. */
export async function keyboardFindings(page) {
  const watch = await page.evaluateHandle(watchFocus);
  const count = await watch.evaluate((each) => each.count);
  // Scrolling areas and the parts of a date are stops too, and a list adds rows as it scrolls.
  for (let lap = 0; lap < 12; lap++) {
    for (let stop = 0; stop < count + 2; stop++) await page.keyboard.press('Tab');
    if (await watch.evaluate((each) => each.isDone())) break;
  }
  const findings = await watch.evaluate((each) => each.finish());
  return count > 0 ? findings : ['no control to reach'];
}
