form {
  display: grid;
  gap: 12px;
}

form p,
ul,
footer {
  color: var(--text-secondary);
}

label {
  margin-bottom: -6px;
  font-weight: 700;
}

input {
  min-width: 0;
  min-height: 56px;
  padding: 0 16px;
  border: 1px solid var(--text-secondary);
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-size: 1.0625rem;
}

input::placeholder {
  color: var(--text-secondary);
}

input:focus-visible {
  outline-offset: -1px;
}

button {
  font-family: inherit;
  cursor: pointer;
}

.button-danger {
  border: 0;
  background: var(--danger-surface);
  color: var(--danger);
}

.error {
  color: var(--danger);
}

ul {
  display: grid;
  gap: 8px;
  margin-top: 8px;
  padding-left: 1.2em;
}

footer {
  margin-top: auto;
  padding-top: 12px;
  text-align: center;
}

.links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

.links a {
  padding: 14px 12px;
  color: var(--accent);
}

.links [aria-current] {
  color: var(--text);
  font-weight: 700;
  text-decoration: none;
}
