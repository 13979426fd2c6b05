.fact-list {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 14px 36px;
  align-content: flex-start;
  min-width: 0;
  margin: 0;
  overflow-wrap: anywhere;
}

.fact-list [data-wide] {
  width: 100%;
}

.fact-list dd {
  margin: 2px 0 0;
  font-size: 0.9375rem;
  font-weight: 500;
  white-space: pre-line;
}
