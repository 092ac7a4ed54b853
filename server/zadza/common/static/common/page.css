/* The pages that customers open in a browser. The colours are those of src/constants/theme.js. */

:root {
  color-scheme: light dark;
  --primary: #7fe08a;
  --on-primary: #141b22;
  --background: #f2f4f3;
  --surface: #ffffff;
  --border: #d3dad7;
  --text: #141b22;
  --text-secondary: #56626c;
  --accent: #11692f;
  --accent-surface: #e1f7e4;
  --warning: #7a4b00;
  --warning-surface: #fff1cf;
  --danger: #a8231a;
  --danger-surface: #fde6e3;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #141b22;
    --surface: #1d252e;
    --border: #364352;
    --text: #ffffff;
    --text-secondary: #aeb9c2;
    --accent: #7fe08a;
    --accent-surface: #1c3526;
    --warning: #ffc94a;
    --warning-surface: #3a2f12;
    --danger: #ff9c92;
    --danger-surface: #40201d;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100svh;
  background: var(--background);
  color: var(--text);
  font: 500 0.9375rem/1.45 "Plus Jakarta Sans", system-ui, sans-serif;
  word-spacing: 0.08em;
  overflow-wrap: anywhere;
}

header,
main {
  display: flex;
  flex-direction: column;
  gap: 12px;
  /* Limits the content to 420px on a wide screen. */
  padding: 20px max(20px, 50% - 210px);
}

header {
  border-radius: 0 0 24px 24px;
  background: var(--primary);
  color: var(--on-primary);
}

main {
  flex: 1;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.2;
  text-wrap: balance;
}

h2 {
  font-size: 1.0625rem;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.0625rem;
  font-weight: 700;
}

.brand img {
  padding: 7px;
  border-radius: 50%;
  background: var(--on-primary);
}

.card {
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}

.notice {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 4vh 12px;
  text-align: center;
}

.notice p {
  color: var(--text-secondary);
}

.notice svg {
  width: 72px;
  margin-bottom: 8px;
  padding: 18px;
  border-radius: 50%;
  fill: none;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-success {
  background: var(--accent-surface);
  stroke: var(--accent);
}

.icon-warning {
  background: var(--warning-surface);
  stroke: var(--warning);
}

.icon-danger {
  background: var(--danger-surface);
  stroke: var(--danger);
}

.actions {
  display: grid;
  gap: 12px;
  margin-top: auto;
}

.button {
  display: grid;
  place-items: center;
  min-height: 56px;
  padding: 8px 20px;
  border: 1px solid var(--border);
  border-radius: 28px;
  background: var(--surface);
  color: inherit;
  font-size: 1.0625rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button-primary {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
}

.button:active {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
