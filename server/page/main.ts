import { progressLabel, progressOf, readLines } from '@godwit/core/checklists';

import { type Change, openLiveList } from './live-list.ts';
import { find, fromTemplate, rowPainter } from './rows.ts';

const field = find<HTMLInputElement>('form input');
const refusal = find('#refusal');
const removed = find('#removed');

function make(change: Change): void {
  refusal.textContent = '';
  removed.hidden = true;
  list.make(change);
}

const paint = rowPainter(find('#items'), {
  make,
  remove(item) {
    make({ id: item.id, method: 'DELETE' });
    find('span', removed).textContent = `Removed ${item.text}`;
    find('button', removed).onclick = () => make({ ...item, method: 'POST' });
    removed.hidden = false;
  },
});

const list = openLiveList(`${location.pathname}/items`, {
  show({ name, items }) {
    const progress = progressOf(items);
    document.title = `${name} · Godwit`;
    find('h1').textContent = name;
    find('#progress').textContent = progressLabel(progress);
    Object.assign(find('progress'), { max: progress.total || 1, value: progress.done });
    find('#hint').hidden = items.length === 0;
    find('form').hidden = false;
    paint(items);
  },
  delayed(reason) {
    // Writing the same words again would have a screen reader repeat them.
    if (find('#delay').textContent !== reason) find('#delay').textContent = reason;
  },
  refused(change, message) {
    refusal.textContent = `That change was put back. ${message}`;
    if (change.method === 'POST' && !field.value) field.value = change.text;
    const words = document.getElementById(change.id);
    if (change.method !== 'PATCH' || !change.text || !words) return;
    words.focus();
    words.textContent = change.text;
  },
  revoked() {
    document.title = 'Godwit';
    document.body.replaceChildren(fromTemplate('revoked'));
  },
});

// crypto.randomUUID exists only on HTTPS, and a list may be shared over a home network.
function newId(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    (crypto.getRandomValues(new Uint8Array(1))[0] % 16).toString(16),
  );
}

function add(typed: string): void {
  field.value = '';
  for (const text of readLines(typed)) make({ id: newId(), method: 'POST', text });
  window.scrollTo(0, document.body.scrollHeight);
  field.focus();
}

find('form').addEventListener('submit', (event) => {
  event.preventDefault();
  add(field.value);
});

field.addEventListener('paste', (event) => {
  const pasted = event.clipboardData?.getData('text') ?? '';
  if (readLines(pasted).length < 2) return;
  event.preventDefault();
  add(field.value + pasted);
});

window.addEventListener('beforeunload', (event) => {
  if (list.hasUnsent()) event.preventDefault();
});
