// Draws the items. People's text only ever goes in as text, and the row that someone is typing in is left alone.
import { groupByCategory, groupHeading } from '@godwit/core/checklists';
import type { SharedItem } from '@godwit/core/records';

import type { Change } from './live-list.ts';

type Row = { element: HTMLElement; update: (item: SharedItem) => void };

export function find<T extends HTMLElement>(selector: string, within: ParentNode = document): T {
  return within.querySelector(selector) as T;
}

export function fromTemplate(id: string): HTMLElement {
  return find<HTMLTemplateElement>(`#${id}`).content.firstElementChild?.cloneNode(true) as HTMLElement;
}

function createRow(id: string, make: (change: Change) => void): Row {
  const element = fromTemplate('row');
  const [box, words, bin] = [
    find<HTMLInputElement>('input', element),
    find('.words', element),
    find('button', element),
  ];
  // `stored` is the item's latest text, and `shown` is what it was when it was last put on the page.
  let [stored, shown] = ['', ''];

  box.addEventListener('change', () => make({ id, method: 'PATCH', checked: box.checked }));
  bin.addEventListener('click', () => make({ id, method: 'DELETE' }));
  words.addEventListener('keydown', (event) => {
    if (event.isComposing || (event.key !== 'Enter' && event.key !== 'Escape')) return;
    event.preventDefault();
    if (event.key === 'Escape') words.textContent = shown;
    words.blur();
  });
  words.addEventListener('blur', () => {
    const text = words.innerText.replace(/\s+/g, ' ').trim();
    if (text && words.textContent !== shown) make({ id, method: 'PATCH', text });
    else words.textContent = shown = stored;
  });

  function update({ text, checked }: SharedItem): void {
    stored = text;
    box.checked = checked;
    box.ariaLabel = text;
    words.ariaLabel = `Rename ${text}`;
    bin.ariaLabel = `Remove ${text}`;
    if (document.activeElement !== words) words.textContent = shown = text;
  }
  return { element, update };
}

export function rowPainter(list: HTMLElement, make: (change: Change) => void): (items: SharedItem[]) => void {
  const rows = new Map<string, Row>();

  function elementsFor(items: SharedItem[]): HTMLElement[] {
    const groups = groupByCategory(items);
    return groups.flatMap((group) => {
      const textContent = groupHeading(group, groups);
      const lines = group.lines.map((item) => {
        const row = rows.get(item.id) ?? createRow(item.id, make);
        rows.set(item.id, row);
        row.update(item);
        return row.element;
      });
      return textContent ? [Object.assign(document.createElement('h2'), { textContent }), ...lines] : lines;
    });
  }

  return (items) => {
    const wanted = elementsFor(items);
    const kept = new Set<Element>(wanted);
    const typingIn = document.activeElement?.closest('.words')?.parentElement;
    for (const child of [...list.children]) if (!kept.has(child) && child !== typingIn) child.remove();

    // Moving a row would take the focus from it, so the others are arranged around the one that has it.
    let next = list.firstElementChild;
    for (const element of wanted) {
      if (next && !kept.has(next)) next = next.nextElementSibling;
      if (element === next || element.contains(document.activeElement)) next = element.nextElementSibling;
      else list.insertBefore(element, next);
    }
  };
}
