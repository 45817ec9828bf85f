.desktop {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: safe center;
  justify-content: center;
  overflow: auto;
  padding: 16px;
  background: var(--page);
  color: var(--text);
  font: var(--font);
}

.phone-frame {
  flex: none;
  /* Shrinks to fit a short window, while the app keeps its 390 × 844 layout. */
  transform: scale(min(1, (100vh - 32px) / 864px));
  transform-origin: top;
  margin-bottom: min(0px, 100vh - 32px - 864px);
  padding: 10px;
  border-radius: 54px;
  background: #0c0f12;
  box-shadow:
    0 0 0 2px #46525a,
    0 24px 60px rgb(0 0 0 / 30%);
}

.phone-frame iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 44px;
}

.toolbar {
  display: grid;
  flex: none;
  gap: 10px;
  align-content: start;
  width: 290px;
  height: min(864px, 100vh - 32px);
  overflow: auto;
}

.toolbar section {
  display: grid;
  gap: 6px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--surface);
}

.toolbar :is(h1, h2, p) {
  margin: 0;
}

.toolbar h1 {
  font-size: 20px;
}

.toolbar :is(h2, p, span, time) {
  color: var(--text-secondary);
  font-size: 13px;
  overflow-wrap: anywhere;
}

.toolbar h2 {
  font-size: 12px;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.toolbar input {
  width: 18px;
  height: 18px;
  accent-color: var(--accent);
}

.toolbar button {
  padding: 9px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--page);
  color: inherit;
  font: inherit;
  font-size: 14px;
  cursor: pointer;
}

.toolbar button:disabled {
  cursor: progress;
  opacity: 0.6;
}

.toolbar-buttons {
  display: flex;
  gap: 8px;
}

.toolbar-buttons button:first-child {
  flex: 1;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
}

.notification-list {
  display: grid;
  gap: 6px;
}

.notification-list button {
  display: grid;
  text-align: left;
}
