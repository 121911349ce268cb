:root {
  color-scheme: dark;
  --surface: #2a2a2a;
  --control: #383838;
  --border: #444;
  --secondary: #aaa;
  --accent: #81b0ff;
  --on-accent: #14213a;
  --bold: BIZUDPGothic-Bold, sans-serif;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #0e0e0e;
  color: #fff;
  font:
    14px/1.5 BIZUDPGothic-Regular,
    sans-serif;
}
h1,
h2,
strong,
button {
  font-family: var(--bold);
  font-weight: 400;
}
h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
}

.page {
  display: flex;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  padding: 0 24px;
}
.phone {
  flex: none;
  align-self: center;
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100dvh - 52px);
  border: 10px solid #000;
  border-radius: 36px;
  outline: 1px solid var(--border);
  background: #1a1a1a;
}
.simulator {
  flex: 1;
  max-width: 860px;
  padding: 24px 0;
  overflow-y: auto;
}
.simulator header {
  margin-bottom: 16px;
}
.simulator h1 {
  font-size: 22px;
}
.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin-bottom: 16px;
  padding: 4px;
  border-radius: 12px;
  background: #1a1a1a;
}
.tabs button {
  flex: auto;
  background: none;
  color: var(--secondary);
}
.tabs button[aria-selected='true'] {
  background: var(--border);
  color: #fff;
}
.panels {
  columns: 320px;
  column-gap: 16px;
}

.panel {
  display: grid;
  gap: 12px;
  margin-bottom: 16px;
  padding: 16px;
  border-radius: 12px;
  background: var(--surface);
  break-inside: avoid;
}
.panel h2 {
  font-size: 16px;
}
.hint {
  color: var(--secondary);
  font-size: 12px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
.row > * {
  flex: 1 1 auto;
}
.row > label {
  flex: 1 1 90px;
}
label {
  display: grid;
  gap: 4px;
  color: var(--secondary);
  font-size: 12px;
}
input,
select,
button {
  min-height: 38px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  color: #fff;
  font-size: 14px;
}
input,
select {
  width: 100%;
  min-width: 0;
  border: 1px solid var(--border);
  background: #1a1a1a;
  font-family: inherit;
}
button {
  background: var(--control);
  cursor: pointer;
}
button:hover {
  filter: brightness(1.15);
}
button.primary {
  background: var(--accent);
  color: var(--on-accent);
}

.display {
  display: block;
  padding: 10px 12px;
  border-radius: 8px;
  background: #1a2332;
  overflow-wrap: anywhere;
}
.display.error {
  background: #3a1c1c;
}
.list {
  display: grid;
  gap: 8px;
  list-style: none;
}
.list li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  overflow-wrap: anywhere;
}
.list li > :last-child:not(:first-child) {
  flex: none;
  max-width: 70%;
}
.code {
  color: var(--accent);
  font: 20px var(--bold);
  user-select: all;
}
code {
  user-select: all;
}

@media (max-width: 820px) {
  .page {
    display: block;
    height: auto;
    padding: 0;
  }
  .phone {
    display: block;
    width: 100%;
    /* The heading below stays in view, because the phone captures scrolling. */
    height: calc(100dvh - 64px);
    border: 0;
    border-radius: 0;
    outline: 0;
  }
  .simulator {
    padding: 24px 16px;
  }
}
