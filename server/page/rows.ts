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

export type RowActions = { make: (change: Change) => void; remove: (item: SharedItem) => void };

function createRow(first: SharedItem, { make, remove }: RowActions): Row {
  const { id } = first;
  const element = fromTemplate('row');
  const [box, words, bin] = [
    find<HTMLInputElement>('input', element),
    find('.words', element),
    find('button', element),
  ];
  // `shown` is the item's text as it was when it was last put on the page.
  let [latest, shown] = [first, ''];

  box.addEventListener('change', () => make({ id, method: 'PATCH', checked: box.checked }));
  // The second half of a double tap lands on the row that has moved up.
  bin.addEventListener('click', ({ detail }) => detail !== 2 && remove(latest));
  words.id = id;
  words.addEventListener('keydown', (event) => {
    if (event.isComposing || (event.key !== 'Enter' && event.key !== 'Escape')) return;
    event.preventDefault();
    if (event.key === 'Escape') words.textContent = shown;
    words.blur();
  });
  words.addEventListener('blur', () => {
    const text = words.innerText.replace(/\s+/g, ' ').trim();
    if (text && words.textContent !== shown) make({ id, method: 'PATCH', text });
    else words.textContent = shown = latest.text;
  });

  function update(item: SharedItem): void {
    const { text, checked } = (latest = item);
    box.checked = checked;
    box.ariaLabel = text;
    words.ariaLabel = `Rename ${text}`;
    bin.ariaLabel = `Remove ${text}`;
    if (document.activeElement !== words) words.textContent = shown = text;
  }
  return { element, update };
}

export function rowPainter(list: HTMLElement, actions: RowActions): (items: SharedItem[]) => void {
  const rows = new Map<string, Row>();

  function elementsFor(items: SharedItem[]): HTMLElement[] {
    const groups = groupByCategory(items);
    return groups.flatMap((group) => {
      const textContent = groupHeading(group, groups);
      const lines = group.lines.map((item) => {
        const row = rows.get(item.id) ?? createRow(item, actions);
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
