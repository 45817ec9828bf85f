:root {
  color-scheme: light dark;
  --page: light-dark(#e9eef0, #0a151b);
  --surface: light-dark(#ffffff, #1c313b);
  --divider: light-dark(#d5dee2, #33505d);
  --text: light-dark(#10232c, #edf4f7);
  --text-secondary: light-dark(#4d616b, #a3b7c0);
  --accent: light-dark(#0b6186, #62c0e6);
  --on-accent: light-dark(#ffffff, #05222f);
  --font: 15px/1.4 system-ui, sans-serif;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--page);
}

#root {
  display: flex;
}

/* A phone has no scrollbar gutter and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input[dir],
textarea[dir] {
  outline: none;
}

/* react-native-safe-area-context measures the padding of this element. */
body.has-system-bars > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
  transition: none !important;
}

/* The mask is the shape of the bars, and the filter picks black or white against the app. */
body.has-system-bars::after {
  content: '';
  position: fixed;
  inset: 0;
  z-index: 100000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
  mask:
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='48' height='20'%3E%3Ctext y='16' font-family='Helvetica,Arial,sans-serif' font-size='16' font-weight='700'%3E9:41%3C/text%3E%3C/svg%3E")
      left 36px top 14px no-repeat,
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='54' height='13'%3E%3Cpath d='M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 1h3v11h-3zM52 4h2v5h-2z'/%3E%3Crect x='27.5' y='.5' width='23' height='12' rx='3.5' fill='none' stroke='black'/%3E%3Crect x='29.5' y='2.5' width='19' height='8' rx='2'/%3E%3C/svg%3E")
      right 28px top 18px no-repeat,
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='134' height='5'%3E%3Crect width='134' height='5' rx='2.5'/%3E%3C/svg%3E")
      center bottom 8px no-repeat;
}

[data-scaled-text] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.viewfinder-torch {
  filter: brightness(1.25);
}

.system-backdrop {
  display: grid;
  flex: 1;
  place-items: center;
  background: rgb(0 0 0 / 45%);
}

.system-dialog {
  display: grid;
  gap: 12px;
  width: 248px;
  padding: 20px;
  border-radius: 22px;
  background: var(--surface);
  color: var(--text);
  font: var(--font);
}

.system-dialog :is(h2, p) {
  margin: 0;
  text-align: center;
}

.system-dialog h2 {
  font-size: 17px;
}

.system-dialog input,
.setting-row select {
  padding: 8px 10px;
  border: 1px solid var(--divider);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.system-dialog-actions {
  display: flex;
  gap: 8px;
  margin-top: 4px;
}

.system-dialog-actions button {
  flex: 1;
  min-height: 44px;
  border: 0;
  border-radius: 22px;
  background: var(--page);
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.system-dialog-actions button[type='submit'] {
  background: var(--accent);
  color: var(--on-accent);
}

.setting-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
}
