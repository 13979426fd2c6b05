.search-option:is(:hover, [data-combobox-selected]) {
  background: var(--color-selected);
  color: inherit;
}

.search-option[data-combobox-selected] {
  box-shadow: inset 0 0 0 2px var(--mantine-primary-color-filled);
}
