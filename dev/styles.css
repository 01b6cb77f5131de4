.dev-controls {
  --dev-page: #e9eaec;
  --dev-surface: #fff;
  --dev-border: #c6c9ce;
  --dev-text: #1b1d21;
  --dev-muted: #5a5f68;
  color: var(--dev-text);
  color-scheme: light dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

@media (prefers-color-scheme: dark) {
  .dev-controls {
    --dev-page: #2a2c31;
    --dev-surface: #1b1d21;
    --dev-border: #4a4e56;
    --dev-text: #eceef1;
    --dev-muted: #a5aab3;
  }
}

.dev-controls :is(h1, h2) {
  font-weight: 600;
}
.dev-controls h1 {
  font-size: 18px;
}
.dev-controls a {
  text-decoration: underline;
}
.dev-controls small {
  display: block;
  color: var(--dev-muted);
  font-size: 12px;
}
.dev-controls td {
  padding: 3px 8px 3px 0;
}
.dev-controls :is(button, input) {
  padding: 4px 8px;
  border: 1px solid var(--dev-border);
  border-radius: 6px;
}
.dev-controls button:active {
  background: var(--dev-border);
}
.dev-controls [role="radiogroup"] {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
}
.dev-controls label {
  display: flex;
  align-items: center;
  gap: 6px;
}
.dev-controls :is(section, form) {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 10px;
  background: var(--dev-surface);
}

.dev-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.dev-desktop .dev-row > button {
  flex: none;
}

.dev-desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  background: var(--dev-page);
}
.dev-desktop > iframe {
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100% - 16px);
  border: 8px solid #0c0d0f;
  border-radius: 28px;
}
.dev-desktop > aside {
  display: grid;
  flex: 0 1 540px;
  align-content: start;
  gap: 12px;
  height: min(860px, 100%);
  overflow-y: auto;
}

.dev-picker {
  width: 280px;
  margin: auto;
  border-radius: 10px;
  pointer-events: auto;
}
.dev-picker :is(button, input) {
  flex: 1;
  min-height: 44px;
}
