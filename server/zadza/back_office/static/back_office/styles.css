/* The app's colours, and the parts that Unfold lacks. */

:root {
  --font-sans: "Plus Jakarta Sans", sans-serif;
  --page: #f2f4f3;
  --surface: #ffffff;
  --line: #e1e6e4;
  --border: #d3dad7;
  --field-border: #808c94;
  --text: #141b22;
  --text-secondary: #56626c;
  --accent: #11692f;
  --accent-surface: #e1f7e4;
  --warning: #7a4b00;
  --warning-surface: #fff1cf;
  --danger: #a8231a;
  --danger-surface: #fde6e3;
  /* Unfold's names for the colours of errors and messages. */
  --color-red-100: var(--danger-surface);
  --color-red-400: var(--danger);
  --color-red-500: var(--danger);
  --color-red-600: var(--danger);
  --color-red-700: var(--danger);
  --color-orange-100: var(--warning-surface);
  --color-orange-400: var(--warning);
  --color-orange-500: var(--warning);
  --color-orange-700: var(--warning);
  --color-green-100: var(--accent-surface);
  --color-green-400: var(--accent);
  --color-green-700: #11692f;
  font-variant-numeric: tabular-nums;
  word-spacing: 0.08em;
}

:root.dark {
  --page: #141b22;
  --surface: #1d252e;
  --line: #2a3541;
  --border: #364352;
  --field-border: #66747f;
  --text: #ffffff;
  --text-secondary: #aeb9c2;
  --accent: #7fe08a;
  --accent-surface: #1c3526;
  --warning: #ffc94a;
  --warning-surface: #3a2f12;
  --danger: #ff9c92;
  --danger-surface: #40201d;
}

#main {
  background: var(--page);
}

#main .form-rows {
  background: var(--surface);
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  margin-block: 0 16px;
  padding: 20px;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--surface);
}

#content-main > form + .panel {
  margin-top: 24px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  column-gap: 16px;
}

.operation {
  align-items: start;
}

.indicators {
  display: flex;
  flex-wrap: wrap;
  column-gap: 16px;
}

/* An indicator is never narrower than its longest word. */
.indicator {
  flex: 1 1 clamp(130px, 22%, 100%);
  gap: 4px;
  min-width: min-content;
  color: var(--text-secondary);
}

.indicator:hover {
  border-color: var(--accent);
}

.indicator strong,
.totals dd,
.page-title {
  color: var(--text);
  font-size: 24px;
  font-weight: 700;
  line-height: 1.25;
}

.totals dd,
.page-title {
  overflow-wrap: anywhere;
}

.needs-attention,
.needs-attention strong {
  border-color: transparent;
  background: var(--warning-surface);
  color: var(--warning);
}

.section-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 4px 12px;
}

.section-title {
  color: var(--text);
  font-size: 17px;
  font-weight: 700;
}

.totals,
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.totals {
  column-gap: clamp(20px, 2.5vw, 48px);
}

.totals dd {
  font-size: clamp(20px, 4vw, 24px);
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(140px, 24% - 16px, 100%), 1fr));
  gap: 20px 16px;
}

.operation .facts {
  grid-template-columns: repeat(auto-fill, minmax(clamp(140px, 50% - 16px, 100%), 1fr));
}

.facts dt,
.totals dt {
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 500;
}

.facts dd {
  margin-top: 4px;
  color: var(--text);
  font-size: 15px;
  font-weight: 700;
  overflow-wrap: anywhere;
}

.record-link {
  color: var(--accent);
  font-weight: 700;
}

.record-link:hover {
  text-decoration: underline;
}

.status {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--line);
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 700;
  line-height: 20px;
  white-space: nowrap;
}

.facts .status {
  border-radius: 1em;
  white-space: normal;
}

.status-success {
  background: var(--accent-surface);
  color: var(--accent);
}

.status-warning {
  background: var(--warning-surface);
  color: var(--warning);
}

.status-danger,
.form-error {
  background: var(--danger-surface);
  color: var(--danger);
}

.form-error {
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: 12px;
}

.pill {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 0 24px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  color: var(--text);
  font-size: 15px;
  font-weight: 700;
  cursor: pointer;
}

.pill-primary {
  border-color: transparent;
  background: var(--color-primary-500);
  color: var(--color-base-900);
}

.pill-danger {
  color: var(--danger);
}

.pill-compact {
  min-height: 40px;
  padding: 0 16px;
  font-size: 14px;
  white-space: nowrap;
}

.pill:hover {
  filter: brightness(0.95);
}

/* A fact that is a sentence or more takes a whole row. */
.facts > div:has(.message) {
  grid-column: 1 / -1;
}

.message {
  display: block;
  max-width: 70ch;
  font-weight: 500;
  white-space: pre-line;
}
