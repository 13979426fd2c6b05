/* A shadow at the right edge says that more columns follow. The first layer covers it once they are in view. */
.table-viewport {
  overflow: auto;
  overflow-anchor: none;
  outline-offset: -2px;
  background:
    linear-gradient(var(--mantine-color-body) 0 0) right / 20px 100% no-repeat local,
    linear-gradient(to left, var(--color-border), transparent) right / 20px 100% no-repeat;
}

.data-table tbody tr[aria-rowindex] {
  border-bottom: 1px solid var(--color-border);
}

.data-table td {
  padding-inline: var(--table-horizontal-spacing);
}

.data-table td[data-primary] {
  font-weight: 600;
}

.row-checkbox {
  display: grid;
  place-items: center;
  width: 1.25rem;
  height: 1.25rem;
  margin: 0;
  border: 1px solid var(--color-input-border);
  border-radius: var(--mantine-radius-sm);
  background: var(--mantine-color-white);
  appearance: none;
  cursor: pointer;
}

.row-checkbox:checked {
  border-color: transparent;
  background: var(--mantine-primary-color-filled);
}

/* The check mark. */
.row-checkbox:checked::before {
  content: '';
  width: 0.7rem;
  height: 0.4rem;
  border: solid var(--mantine-color-white);
  border-width: 0 0 2px 2px;
  transform: translateY(-20%) rotate(-45deg);
}

.data-table[data-dense] {
  font-size: 0.8125rem;
  line-height: 1.2;
}

.data-table[data-dense] :is(th, td):not(:first-child) {
  padding-inline: 6px;
}

.data-table tbody tr[aria-rowindex] td[data-control-cell='actions'] {
  padding-inline: 4px;
}

.data-table[data-dense] .row-button {
  min-height: 2.5rem;
}

.data-table[data-dense] td[data-wrapped]:not(:has(> .row-button)) {
  padding-block: 4px;
}

.totals-row :is(th, td) {
  font-weight: 700;
  text-align: left;
}

:is(.data-table, .print-layout) [data-numeric] {
  text-align: right;
}

.data-table .totals-row :is(th, td) {
  position: sticky;
  bottom: 0;
  height: 44px;
  padding-inline: var(--table-horizontal-spacing);
  background: var(--color-page);
  box-shadow: inset 0 1px var(--color-border);
}

.print-layout {
  display: none;
  color: black;
  font-size: 9pt;
}

.print-layout :is(h1, p) {
  margin: 0 0 2pt;
}

.print-layout table {
  width: 100%;
  margin-block: 8pt;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}

.print-layout tr {
  break-inside: avoid;
}

.print-layout :is(th, td) {
  max-width: 3in;
  padding: 3pt 4pt;
  border-bottom: 1px solid var(--color-border);
  overflow-wrap: break-word;
  text-align: left;
  vertical-align: top;
}

.print-layout [data-type='calendarDate'] {
  white-space: nowrap;
}

.print-layout thead th {
  border-bottom: 2px solid;
}

.print-layout .totals-row {
  border-top: 2px solid;
}

@media print {
  body:has(> .print-layout) {
    background: none;
  }

  body:has(> .print-layout) > :not(.print-layout) {
    display: none;
  }

  .print-layout {
    display: block;
  }
}
