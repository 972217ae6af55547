import { progressLabel, progressOf, readLines } from '@godwit/core/checklists';

import { openLiveList } from './live-list.ts';
import { find, fromTemplate, rowPainter } from './rows.ts';

const field = find<HTMLInputElement>('form input');
const refusal = find('#refusal');
const paint = rowPainter(find('#items'), (change) => {
  refusal.textContent = '';
  list.make(change);
});

const list = openLiveList(`${location.pathname}/items`, {
  show({ name, items }) {
    const progress = progressOf(items);
    document.title = `${name} · Godwit`;
    find('h1').textContent = name;
    find('#progress').textContent = progressLabel(progress);
    Object.assign(find('progress'), { max: progress.total || 1, value: progress.done });
    paint(items);
  },
  reachable(isReachable) {
    find('#offline').hidden = isReachable;
  },
  refused(change, message) {
    refusal.textContent = `That change was put back. ${message}`;
    if (change.method === 'POST' && !field.value) field.value = change.text;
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
  field.value = refusal.textContent = '';
  for (const text of readLines(typed)) list.make({ id: newId(), method: 'POST', text });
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
