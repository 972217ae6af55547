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

const REVOKED = `<main>
  ${BRAND}
  <h1>This list is no longer shared</h1>
  <p class="quiet">Ask whoever sent it for a new link.</p>
</main>`;

const LIST = `<main>
  ${BRAND}
  <h1>Shared checklist</h1>
  <p id="progress" class="quiet">Fetching the list…</p>
  <progress value="0" aria-labelledby="progress"></progress>
  <noscript>This list needs JavaScript.</noscript>
  <div id="items"></div>
  <footer>
    <p id="offline" class="notice" role="status" hidden>Offline — your changes will be sent when you’re back.</p>
    <p id="refusal" class="notice" role="alert"></p>
    <form>
      <input aria-label="Add an item" placeholder="Add an item" autocomplete="off" enterkeyhint="enter">
      <button>Add</button>
    </form>
  </footer>
</main>
<template id="row">
  <div class="row">
    <label><input type="checkbox"></label>
    <span class="words" role="textbox" contenteditable="plaintext-only" enterkeyhint="done"></span>
    <button>
      <svg width="18" height="18" viewBox="0 0 24 24" stroke="currentColor" stroke-width="2" stroke-linecap="round" aria-hidden="true">
        <path d="M18 6 6 18M6 6l12 12"/>
      </svg>
    </button>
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
