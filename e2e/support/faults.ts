import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Controls too small for a thumb, and codes or ids where words belong. */
export function plainFaults(page: Page) {
  return page.evaluate(() => {
    const controls = document.querySelectorAll(
      'button, input, a, [role=radio], [role=checkbox], [role=switch]',
    );
    const small = [...controls].filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return control.checkVisibility() && Math.min(width, height) < 43.5;
    });
    const raw =
      /\b(undefined|NaN|null|Invalid DateTime)\b|[\da-f]{8}-[\da-f]{4}-|\d{4}-\d\d-\d\d|stopped working|could not load/;
    return [
      ...small.map((it) => `under 44 points: ${it.ariaLabel ?? it.textContent?.slice(0, 40)}`),
      ...(raw.exec(document.body.innerText)?.slice(0, 1) ?? []).map((text) => `shows "${text}"`),
    ];
  });
}

/** Words and amounts that are split over two lines, or cut off by the edge of a card or the screen. */
export function textFaults(page: Page) {
  return page.evaluate(() => {
    const faults = new Set<string>();
    const range = document.createRange();
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const text = texts.currentNode as Text;
      if (!text.parentElement!.checkVisibility()) continue;
      let frame = text.parentElement!;
      while (frame.parentElement && getComputedStyle(frame).overflowX === 'visible')
        frame = frame.parentElement;
      const { overflowX, textOverflow, webkitLineClamp } = getComputedStyle(frame);
      if (overflowX === 'auto' || textOverflow === 'ellipsis' || webkitLineClamp !== 'none')
        continue;
      const edges = frame.getBoundingClientRect();
      for (const { 0: word, index } of text.data.matchAll(/[^\s/–-]+/g)) {
        // An email address or a link may be wider than any phone.
        if (word.length > 18 || word.includes('@')) continue;
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const { left, right } = range.getBoundingClientRect();
        if (range.getClientRects().length > 1) faults.add(`splits "${word}"`);
        else if (left < edges.left - 1 || right > edges.right + 1) faults.add(`cuts off "${word}"`);
      }
    }
    return [...faults];
  });
}

export async function axeFaults(page: Page, runOnly?: string[]) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], ...(runOnly && { runOnly }) })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    );
}
