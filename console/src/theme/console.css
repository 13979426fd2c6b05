body {
  background: var(--color-page);
}

.mantine-Paper-root {
  --paper-border-color: var(--color-border);
}

.mantine-Input-wrapper:not([data-error]) {
  --input-bd: var(--color-input-border);
}

:is(.mantine-Checkbox-input, .mantine-Radio-radio):not(:checked) {
  border-color: var(--color-input-border);
}

.mantine-Switch-input:not(:checked) + .mantine-Switch-track {
  background: var(--color-input-border);
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-weight: 600;
}

.mantine-Modal-title {
  font: 800 var(--mantine-h2-font-size) var(--mantine-font-family-headings);
}

.mantine-Modal-content {
  overflow-wrap: anywhere;
  scroll-padding-block: 5rem;
}

/* Mantine cuts off the options and labels that do not fit one line. */
.mantine-SegmentedControl-root {
  flex-wrap: wrap;
  max-width: 100%;
}

.mantine-Button-root {
  height: auto;
  min-height: var(--button-height);
  max-width: 100%;
  /* A link, unlike a button, does not centre its content by itself. */
  align-content: center;
}

.mantine-Button-label {
  padding-block: 3px;
  line-height: 1.2;
  white-space: normal;
  overflow-wrap: normal;
}

/* A long form scrolls behind its buttons, unless the window is too low for both. */
@media (height >= 36em) {
  .dialog-footer {
    position: sticky;
    bottom: 0;
    z-index: 2;
  }
}

.dialog-footer {
  margin: 0 calc(-1 * var(--mb-padding)) calc(-1 * var(--mb-padding));
  padding: var(--mantine-spacing-sm) var(--mb-padding);
  border-top: 1px solid var(--color-border);
  background: var(--color-page);
}

/* A toast takes the part of the header that has no controls. */
.toasts[data-position='top-center'] {
  top: 6px;
  width: max-content;
  min-width: 320px;
  max-width: min(640px, 100vw - 440px);
}

.toasts .mantine-Notification-root {
  min-height: 48px;
  padding-block: 3px;
}

/* A narrow header is full, so pages and the menu end above the toast instead. */
@media (width < 48em) {
  .toasts[data-position='top-center'] {
    top: auto;
    bottom: 6px;
    max-width: calc(100vw - 24px);
  }

  .mantine-AppShell-main,
  .mantine-AppShell-navbar {
    border-bottom: 56px solid transparent;
  }
}

.on-brand :focus-visible {
  outline-color: var(--color-accent);
}

.nav-link {
  display: flex;
  gap: 12px;
  align-items: center;
  width: 100%;
  min-height: 40px;
  padding: 0 14px;
  border-radius: 12px;
  color: var(--color-on-brand);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}

.nav-link[data-nested] {
  min-height: 32px;
  padding-left: 46px;
  font-size: 0.875rem;
  font-weight: 500;
}

@media (pointer: coarse) {
  .nav-link,
  .nav-link[data-nested] {
    min-height: 48px;
  }
}

.nav-link:hover {
  background: var(--color-on-brand-fill);
}

.nav-link[aria-current='page'] {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.link-card {
  color: inherit;
  text-decoration: none;
}

.link-card:hover {
  border-color: var(--color-selected-border);
  background: var(--color-selected);
}

.data-table :is(th, td) {
  overflow: hidden;
  padding-block: 0;
  text-overflow: ellipsis;
  white-space: nowrap;
  font-variant-numeric: tabular-nums;
}

.data-table thead th {
  height: 44px;
  background: var(--color-page);
}

.data-table tbody tr[aria-rowindex]:is(:hover, [data-selected]) {
  background: var(--color-selected);
}

.section-label {
  color: var(--mantine-color-dimmed);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.lucide {
  flex: none;
}

.row-button {
  display: block;
  width: 100%;
  min-height: 2.75rem;
  padding-block: 4px;
  font: inherit;
  white-space: normal;
  overflow-wrap: anywhere;
}

button.row-button {
  padding-inline: 0;
  border: 0;
  background: none;
  color: inherit;
  text-align: start;
  cursor: pointer;
}

a.row-button {
  align-content: center;
  color: inherit;
  text-decoration: none;
  outline-offset: -2px;
}

.data-table tr:has(.row-button) {
  cursor: pointer;
}

.row-menu-button {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  padding: 0;
  border: 0;
  border-radius: var(--mantine-radius-default);
  background: none;
  color: var(--mantine-primary-color-light-color);
  vertical-align: middle;
  cursor: pointer;
}

@media (hover: hover) {
  .row-menu-button:hover {
    background: var(--mantine-primary-color-light-hover);
  }
}

.status-pill {
  display: inline-grid;
  grid-template-columns: auto 1fr;
  gap: 0.3125rem;
  align-items: center;
  overflow: hidden;
  width: fit-content;
  height: 1.5rem;
  padding-inline: 0.625rem;
  border: 1px solid;
  border-radius: 0.75rem;
  font-size: var(--mantine-font-size-xs);
  font-weight: 700;
  line-height: 1.125rem;
  vertical-align: middle;
}

.status-pill > span,
.tool-model {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.cell-group {
  display: flex;
  align-items: center;
}

.tool-tile {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  border-radius: var(--mantine-radius-sm);
}

.tool-model {
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
  font-weight: 400;
}

.record-link {
  color: var(--mantine-color-anchor);
  text-decoration: none;
}

:is(.row-button, .record-link):hover {
  text-decoration: underline;
}

.data-table td[data-wrapped] {
  padding-block: 6px;
  white-space: normal;
  overflow-wrap: anywhere;
}

.data-table tbody tr td:has(> .row-button) {
  padding-block: 0;
}

.chart-row {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: 44px;
  margin-inline: -8px;
  padding-inline: 8px;
  border-radius: 8px;
  font-size: 0.9375rem;
}

.label-position {
  overflow: hidden;
  padding-inline: 6px;
  border: 1px dashed var(--color-input-border);
  border-radius: 6px;
  font-size: 0.75rem;
  font-weight: 600;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.label-position[data-filled] {
  border: 1px solid var(--color-selected-border);
  background: var(--color-selected);
}

.label-position:is(:hover, [aria-pressed='true']) {
  border: 1px solid var(--color-on-accent);
  background: var(--color-accent);
}

.calendar-input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

/* A page without a table prints as it is, without the fixed header and menu. */
@media print {
  .mantine-AppShell-header,
  .mantine-AppShell-navbar {
    display: none;
  }

  .mantine-AppShell-main {
    padding: 0;
  }
}
