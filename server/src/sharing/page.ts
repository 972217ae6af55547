// The shared page's HTML. It is the same for every list: the script fetches the items and puts them in as text.

export const ASSETS_PATH = '/s/assets';

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
  'content-security-policy': [
    "default-src 'none'",
    ...['script', 'style', 'font', 'img', 'connect'].map((kind) => `${kind}-src 'self'`),
    ...['base-uri', 'form-action', 'frame-ancestors'].map((directive) => `${directive} 'none'`),
  ].join('; '),
};

const BRAND = '<p class="brand"><img src="/favicon.svg" alt="" width="32" height="32">Godwit</p>';

const icon = (size: number, path: string): string =>
  `<svg width="${size}" height="${size}" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true"><path d="${path}"/></svg>`;
const CROSS = 'M18 6 6 18M6 6l12 12';
const PADLOCK = 'M5 11h14a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2zM7 11V7a5 5 0 0 1 10 0v4';

const REVOKED = `<main>
  <header>${BRAND}</header>
  <section class="card">
    <span class="circle">${icon(28, PADLOCK)}</span>
    <h1>This list is no longer shared</h1>
    <p class="quiet">Its owner has stopped sharing it, or the link is incomplete. Ask whoever sent it for a new one.</p>
  </section>
</main>`;

const LIST = `<main>
  <header>${BRAND}<p class="tag">Shared list</p></header>
  <h1>Shared checklist</h1>
  <p id="progress" class="quiet">Fetching the list…</p>
  <progress value="0" aria-labelledby="progress"></progress>
  <noscript>This list needs JavaScript.</noscript>
  <div id="items"></div>
  <p id="hint" class="quiet" hidden>Everyone with the link sees changes within seconds. Tap an item’s text to rename it.</p>
  <footer>
    <p id="delay" class="notice" role="status"></p>
    <p id="refusal" class="notice" role="alert"></p>
    <p id="removed" class="notice" role="status" hidden><span></span><button>Undo</button></p>
    <form hidden>
      <input aria-label="Add an item" placeholder="Add an item" autocomplete="off" enterkeyhint="enter">
      <button>Add</button>
    </form>
  </footer>
</main>
<template id="row">
  <div class="row">
    <label><input type="checkbox"></label>
    <span class="words" role="textbox" contenteditable="plaintext-only" enterkeyhint="done"></span>
    <button>${icon(18, CROSS)}</button>
  </div>
</template>
<template id="revoked">${REVOKED}</template>
<script type="module" src="${ASSETS_PATH}/script.js"></script>`;

const page = (body: string): string => `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta name="robots" content="noindex">
<title>Godwit</title>
<link rel="icon" href="/favicon.svg">
<link rel="stylesheet" href="${ASSETS_PATH}/styles.css">
<body>${body}</body>
</html>`;

export const LIST_PAGE = page(LIST);
export const REVOKED_PAGE = page(REVOKED);
