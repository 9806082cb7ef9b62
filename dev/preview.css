@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-Italic;
  src: url('../assets/fonts/Inter-Italic.ttf');
}
@font-face {
  font-family: Inter-BoldItalic;
  src: url('../assets/fonts/Inter-BoldItalic.ttf');
}

:root {
  color-scheme: light dark;
  --ground: light-dark(#fff, #151b23);
  --raised: light-dark(#fff, #2a3441);
  --desk: light-dark(#dde1e6, #0b0f14);
  --line: light-dark(#c9d0d8, #3a4655);
  --accent: light-dark(#0b7468, #5fd4c2);
  --danger: light-dark(#c2272d, #ff8f8f);
  --shadow: 0 8px 32px rgb(0 0 0 / 25%);
  font:
    15px/1.4 Inter-Regular,
    sans-serif;
  color: light-dark(#151b23, #e9edf1);
  background: var(--ground);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  overflow: hidden;
}
.notice {
  margin: auto;
  padding: 32px;
  text-align: center;
}

/* What a phone's own controls do by themselves. */
textarea {
  field-sizing: content;
}
.app :is(input, textarea, [tabindex='-1']):focus {
  outline: none;
}
.app :is(input, textarea) {
  caret-color: var(--accent);
}
.app input {
  text-overflow: ellipsis;
}
.app * {
  scrollbar-width: none;
}
.app iframe {
  color-scheme: light;
}
div:has(> input[role='switch']) {
  width: 48px !important;
  height: 28px !important;
  > :nth-child(1) {
    height: 100%;
    border-radius: 14px !important;
  }
  > :nth-child(2) {
    top: 3px;
    width: 22px !important;
    height: 22px !important;
    margin-left: 3px !important;
    background: #fff !important;
  }
  &:has(:checked) > :nth-child(2) {
    margin-left: -25px !important;
  }
}

/* Stand-ins for what the system draws. */
.system {
  box-sizing: border-box;
  border: 0;
  border-radius: 14px;
  font:
    16px Inter-Regular,
    sans-serif;
  color: inherit;
  background: var(--raised);
  box-shadow: var(--shadow);
  :is(button, input) {
    min-height: 44px;
    padding: 0 16px;
    border: 0;
    font: inherit;
    color: inherit;
    background: none;
  }
  button {
    cursor: pointer;
  }
}
.veil {
  position: fixed;
  inset: 0;
}
.veil:has(.picker) {
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 40%);
}
.menu {
  position: absolute;
  display: grid;
  width: 240px;
  max-height: calc(100% - 16px);
  overflow-y: auto;
  button {
    display: flex;
    align-items: center;
    justify-content: space-between;
    text-align: start;
  }
  button + button {
    border-top: 1px solid color-mix(in srgb, var(--line) 50%, transparent);
  }
  button:hover {
    background: color-mix(in srgb, var(--line) 30%, transparent);
  }
  [aria-checked='true']::after {
    content: '✓' / '';
  }
  .destructive {
    color: var(--danger);
  }
}
.picker {
  padding: 16px 16px 8px;
  text-align: end;
  input {
    display: block;
    width: 220px;
    margin-bottom: 8px;
    border: 1px solid var(--line);
    border-radius: 10px;
  }
  button {
    color: var(--accent);
    font-family: Inter-SemiBold;
  }
}
.notification {
  position: fixed;
  z-index: 10000;
  inset: 8px 8px auto;
  padding: 12px 16px;
  text-align: start;
  white-space: pre-line;
  cursor: pointer;
  &::first-line {
    font-family: Inter-SemiBold;
  }
}

/* As on a phone, a covered screen keeps its layout, so its list keeps its place. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
