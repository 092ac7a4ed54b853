/* The pass card overlaps the header's lower edge. */
header:has(h1) {
  margin-bottom: -76px;
  padding-bottom: 72px;
}

.pass {
  padding: 16px 20px;
  border-radius: 20px;
  color: #ffffff;
}

.diesel {
  background: linear-gradient(120deg, #1b232c, #364352);
  --grade-accent: #ffc94a;
}

.blend {
  background: linear-gradient(120deg, #0a4638, #11735a);
  --grade-accent: #8ff0c0;
}

.unleaded {
  background: linear-gradient(120deg, #152c66, #2450b0);
  --grade-accent: #9ccbff;
}

.grade {
  color: var(--grade-accent);
  font-size: 1.0625rem;
  font-weight: 700;
}

.litres {
  font-size: 2.75rem;
  font-weight: 700;
  line-height: 1.3;
}

.expiry {
  font-size: 0.8125rem;
}

.steps {
  display: grid;
  gap: 8px;
  margin-top: 8px;
  padding-left: 1.4em;
  color: var(--text-secondary);
}

.steps ::marker {
  color: var(--accent);
  font-weight: 700;
}

.card + .actions {
  margin-top: 0;
}

.languages {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

.languages a {
  padding: 14px 12px;
  color: var(--accent);
}

.languages [aria-current] {
  color: var(--text);
  font-weight: 700;
  text-decoration: none;
}
