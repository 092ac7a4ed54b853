/* The app's colours, and the parts that Unfold lacks. */

:root {
  --font-sans: "Plus Jakarta Sans", sans-serif;
  --page: #f2f4f3;
  --surface: #ffffff;
  --line: #e1e6e4;
  --text: #141b22;
  --text-secondary: #56626c;
  --accent: #11692f;
  --accent-surface: #e1f7e4;
  --warning: #7a4b00;
  --warning-surface: #fff1cf;
  --danger: #a8231a;
  --danger-surface: #fde6e3;
  font-variant-numeric: tabular-nums;
  word-spacing: 0.08em;
}

:root.dark {
  --page: #141b22;
  --surface: #1d252e;
  --line: #2a3541;
  --text: #ffffff;
  --text-secondary: #aeb9c2;
  --accent: #7fe08a;
  --accent-surface: #1c3526;
  --warning: #ffc94a;
  --warning-surface: #3a2f12;
  --danger: #ff9c92;
  --danger-surface: #40201d;
  /* Unfold shows errors in these colours, whose defaults have too little contrast here. */
  --color-red-400: var(--danger);
  --color-red-500: var(--danger);
}

#main {
  background: var(--page);
}

#main :is(a, button).bg-primary-600 {
  border-radius: 999px;
  background: var(--color-primary-500);
  color: var(--color-base-900);
  font-weight: 700;
}

#main .form-rows,
#main .data-row {
  background: var(--surface);
}

#nav-sidebar-apps a.active {
  background: var(--accent-surface);
}

#changelist .panel {
  margin-top: 16px;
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

.columns,
.indicators {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  column-gap: 16px;
}

.indicators {
  grid-template-columns: repeat(auto-fit, minmax(min(150px, 100%), 1fr));
}

.indicator {
  gap: 4px;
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
  justify-content: space-between;
  gap: 12px;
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
  column-gap: 48px;
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(220px, 100%), 1fr));
  gap: 20px 16px;
}

.facts dt,
.totals dt,
.records th {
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

.records {
  overflow-x: auto;
}

.records table {
  width: 100%;
  color: var(--text);
  text-align: left;
  white-space: nowrap;
}

.records :is(th, td) {
  height: 44px;
  padding-right: 16px;
}

.records td {
  border-top: 1px solid var(--line);
}

.record-link,
#result_list tbody a {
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
  border: 1px solid var(--line);
  border-radius: 999px;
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

.pill-compact {
  min-height: 40px;
  padding: 0 16px;
  font-size: 14px;
  white-space: nowrap;
}

.pill:hover {
  opacity: 0.85;
}
