@font-face {
  font-family: Geist;
  font-display: swap;
  src: url('@expo-google-fonts/geist/400Regular/Geist_400Regular.ttf');
}
@font-face {
  font-family: Geist;
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/geist/600SemiBold/Geist_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --page: #f7f8fa;
  --card: #ffffff;
  --divider: #e6e9ed;
  --outline: #8c929b;
  --text: #16181d;
  --secondary: #61666f;
  --primary: #2b5a8c;
  --primary-deep: #1f4570;
  --primary-tint: #e4ecf5;
  --on-primary: #ffffff;
  --amber-text: #7d5a12;
  --amber-tint: #f7eeda;
  --red-text: #9c3b31;
  --red-tint: #f6e4e1;
  --shadow: 0 1px 2px #16181d0d, 0 6px 16px #16181d0f;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #121417;
    --card: #1a1d21;
    --divider: #262a30;
    --outline: #646b75;
    --text: #e4e6e9;
    --secondary: #8e949c;
    --primary: #8fb3dc;
    --primary-deep: #b7cde8;
    --primary-tint: #1e2a38;
    --on-primary: #101820;
    --amber-text: #d8b46a;
    --amber-tint: #2e2819;
    --red-text: #e8a098;
    --red-tint: #33201e;
    --shadow: 0 1px 3px #00000059, inset 0 1px #ffffff0d;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    16px/23px Geist,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  display: flex;
  flex-direction: column;
  max-width: 600px;
  min-height: 100dvh;
  margin: auto;
  padding: clamp(20px, 4vw, 48px) 20px 0;
}
button,
input {
  font: inherit;
  color: inherit;
}
button {
  border: 0;
  background: none;
  cursor: pointer;
}
button:active {
  scale: 0.97;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 24px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-weight: 600;
}
.tag {
  padding: 4px 9px;
  border-radius: 12px;
  background: var(--primary-tint);
  color: var(--primary-deep);
  font-size: 12px;
  line-height: 16px;
  font-weight: 600;
}
h1 {
  min-height: 36px;
  margin-bottom: 4px;
  font-size: 30px;
  line-height: 36px;
  font-weight: 600;
  letter-spacing: -0.4px;
}
h2 {
  margin: 20px 0 8px;
  color: var(--secondary);
  font-size: 13px;
  line-height: 18px;
  font-weight: 600;
}
.quiet {
  color: var(--secondary);
}
#hint {
  margin-top: 12px;
  font-size: 13px;
  line-height: 18px;
}

.card {
  padding: 24px;
  border-radius: 20px;
  background: var(--card);
  box-shadow: var(--shadow);
}
.card h1 {
  min-height: 0;
  margin-top: 16px;
  font-size: 22px;
  line-height: 28px;
}
.circle {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
}

progress {
  appearance: none;
  width: 100%;
  height: 6px;
  margin-top: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--divider);
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--primary);
}
progress::-moz-progress-bar {
  background: var(--primary);
}

.row {
  display: flex;
  align-items: center;
  padding: 2px 4px;
  border: 1px solid var(--divider);
  border-top-width: 0;
  background: var(--card);
}
.row:first-child {
  margin-top: 20px;
}
.row:not(.row + .row) {
  border-top-width: 1px;
  border-top-left-radius: 12px;
  border-top-right-radius: 12px;
}
.row:not(:has(+ .row)) {
  border-bottom-left-radius: 12px;
  border-bottom-right-radius: 12px;
}
.row label,
.row button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 22px;
  color: var(--secondary);
  cursor: pointer;
}
.row button:hover {
  background: var(--red-tint);
  color: var(--red-text);
}
.row input {
  appearance: none;
  display: grid;
  place-items: center;
  width: 24px;
  height: 24px;
  border: 1.5px solid var(--outline);
  border-radius: 7px;
  cursor: inherit;
}
.row input:checked {
  border-color: var(--primary);
  background: var(--primary);
}
.row input:checked::after {
  content: '';
  width: 12px;
  height: 7px;
  margin-top: -3px;
  border: solid var(--on-primary);
  border-width: 0 0 2px 2px;
  rotate: -45deg;
}
.words {
  flex: 1;
  padding: 10px 6px;
  border-radius: 8px;
}
@media (hover: hover) {
  .words:hover {
    background: var(--page);
  }
}
.row:has(:checked) .words:not(:focus) {
  color: var(--secondary);
  text-decoration: line-through;
}

footer {
  position: sticky;
  bottom: 0;
  display: grid;
  gap: 8px;
  margin-top: 8px;
  padding: 16px 0 max(12px, env(safe-area-inset-bottom));
  background: linear-gradient(transparent, var(--page) 12px);
}
form {
  display: flex;
  gap: 8px;
}
form input {
  flex: 1;
  width: 0;
  height: 52px;
  padding: 0 14px;
  border: 1.5px solid var(--outline);
  border-radius: 10px;
  background: var(--card);
}
form input::placeholder {
  color: var(--secondary);
}
form button {
  padding: 0 20px;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
}

.notice {
  padding: 10px 12px;
  border-radius: 12px;
  font-size: 14px;
  line-height: 20px;
}
.notice:empty {
  display: none;
}
#removed {
  display: flex;
  align-items: center;
  min-width: 0;
  padding: 0 0 0 12px;
  background: var(--text);
  color: var(--page);
}
#removed span {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
#removed button {
  height: 44px;
  padding: 0 16px;
  font-weight: 600;
}
#delay {
  background: var(--amber-tint);
  color: var(--amber-text);
}
#refusal {
  background: var(--red-tint);
  color: var(--red-text);
}
