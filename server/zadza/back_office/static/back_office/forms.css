/* The search field, the sign-in pages, codes and form controls. styles.css defines the colours. */

.sidebar-search {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 0 12px 10px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  color: var(--text-secondary);
}

.sidebar-search:focus-within {
  outline: 2px solid var(--accent);
}

.sidebar-search input {
  width: 100%;
  height: 40px;
  outline: none;
  color: var(--text);
  text-overflow: ellipsis;
}

:is(.sidebar-search, #main) input::placeholder {
  color: var(--text-secondary);
}

.empty-state {
  align-items: center;
  padding-block: 64px;
  text-align: center;
}

.empty-state > .material-symbols-outlined {
  padding: 16px;
  border-radius: 999px;
  background: var(--accent-surface);
  color: var(--accent);
  font-size: 32px;
}

.empty-state p,
.empty-state form {
  width: min(440px, 100%);
}

.signed-out {
  display: grid;
  grid-template-columns: min(420px, 100%);
  place-content: center;
  gap: 20px;
  min-height: 100vh;
  padding: 20px;
  background: var(--color-base-900);
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--color-white);
  font-size: 28px;
  font-weight: 700;
}

.brand img {
  width: 40px;
}

.brand span {
  margin-left: auto;
  color: var(--color-base-400);
  font-size: 15px;
  font-weight: 500;
}

.enrolment {
  display: grid;
  justify-items: center;
  gap: 8px;
  text-align: center;
}

.invite-code {
  font-size: 17px;
  font-weight: 700;
  user-select: all;
}

.setup-link {
  display: block;
  overflow-wrap: anywhere;
  user-select: all;
}

#main input:is([type="radio"], [type="checkbox"]):not(:checked) {
  border-color: var(--text-secondary);
}

#main :is(input, select, textarea):not([type="radio"], [type="checkbox"], .errors *) {
  border-color: var(--field-border);
}

#main input[type="checkbox"]:checked {
  background-color: var(--color-green-700);
}

/* Unfold fixes the height of a label beside its field, so labels that wrap would overlap. */
@media (width >= 1024px) {
  #main .field-line > div:has(> label):first-child {
    height: auto;
    min-height: 38px;
    padding-right: 12px;
  }
}

/* A fieldset is by default as wide as its longest line, and Unfold truncates an option's label. */
#main fieldset {
  min-width: 0;
}

#main label > .truncate {
  white-space: normal;
}

#main input:is([type="radio"], [type="checkbox"]) {
  flex-shrink: 0;
}

#main fieldset > h2 {
  padding-block: 0;
  background: none;
  font-size: 17px;
}

@media (width < 640px) {
  .buttons .pill {
    flex-grow: 1;
  }
}
