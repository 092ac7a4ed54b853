/* The lists, their filters, and the tables on a record's page. styles.css defines the colours. */

#changelist {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.list-toolbar,
.pagination {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.pagination p {
  flex: 1 1 200px;
  color: var(--text-secondary);
}

#changelist-search > div {
  height: 40px;
  border-radius: 999px;
  background: var(--surface);
  box-shadow: none;
}

#changelist-search input {
  background: none;
}

.filter {
  max-width: 100%;
}

.filter summary {
  display: flex;
  gap: 4px;
  padding-right: 10px;
}

.filter-active summary {
  border-color: var(--accent);
  background: var(--accent-surface);
  color: var(--accent);
}

.filter .menu-items {
  top: calc(100% + 4px);
}

.filter .menu-items:has(.date-range) {
  max-height: none;
}

.date-range {
  padding: 6px 12px 12px;
}

.date-range .pill {
  width: 100%;
}

.import-columns dt {
  color: var(--text);
  font-weight: 700;
}

.import-columns dd + dt {
  margin-top: 12px;
}

@media (width >= 640px) {
  .import-preview .records td {
    padding-block: 10px;
    vertical-align: top;
  }

  .import-preview [data-label="Station"] {
    width: 22%;
  }
}

.import-preview .records :is([data-label="Station"], [data-label="Details"]) {
  overflow-wrap: break-word;
  white-space: normal;
}

/* Quantities, times and references stay on one line. Names and sentences wrap. */
#result_list :is(th, td),
.records table {
  white-space: nowrap;
}

#result_list :is(.record-link, .field-action, .field-customer, .field-name, .field-roles),
#result_list :is(.field-pay_to, .field-problem),
.records .record-link,
.records [data-label="Action"],
.records [data-label="Comparison"],
.records [data-label="Movement"] {
  white-space: normal;
}

/* The label of a stacked row's value. */
#result_list :is(th, td)::before {
  text-transform: none;
  white-space: nowrap;
}

#result_list tbody a {
  color: var(--accent);
  font-weight: 700;
}

#main .data-row {
  background: var(--surface);
}

@media (width >= 1024px) {
  #changelist > [data-simplebar] {
    border-radius: 20px;
    background: var(--surface);
  }

  /* Wide enough for a phone number on one line. */
  #result_list .record-link {
    display: inline-block;
    min-width: 9em;
  }
}

/* Unfold fixes the height of a stacked row's cell, which clips a long value. */
@media (width < 1024px) {
  #result_list tbody :is(th, td) {
    height: auto;
    min-height: 45px;
  }
}

.records {
  overflow-x: auto;
}

.records table {
  width: 100%;
  color: var(--text);
  text-align: left;
}

.records :is(th, td) {
  height: 44px;
  padding: 8px 16px 8px 0;
}

.records th,
.records td::before {
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 500;
}

.records tbody tr {
  border-top: 1px solid var(--line);
}

@media (width < 640px) {
  .list-toolbar {
    position: relative;
  }

  .list-toolbar > #toolbar {
    width: 100%;
  }

  /* A filter's menu spans the toolbar, so it cannot leave the screen. */
  .menu.filter {
    position: static;
  }

  .filter .menu-items {
    inset-inline: 0;
  }

  /* Each row becomes a block of labelled values. */
  .records thead,
  .records td.empty-value {
    display: none;
  }

  .records tr {
    display: flex;
    flex-wrap: wrap;
    gap: 8px 20px;
    padding-block: 12px;
  }

  .records td {
    height: auto;
    padding: 0;
  }

  .records td:first-child {
    width: 100%;
    font-weight: 700;
  }

  .records td + td::before {
    display: block;
    content: attr(data-label);
  }
}

/* Tables that go from an opening balance to a closing one. */
.balances table {
  table-layout: fixed;
}

.balances tbody tr:is(:first-child, :last-child) {
  font-weight: 700;
}
