.scroller {
  overflow: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;

  & :is(th, td) {
    padding: 0.4375rem 0.625rem;
    text-align: start;
  }
  /* In line with the panel's title and facts. */
  & tr > :first-child {
    padding-inline-start: 0;
  }
  & th {
    color: var(--muted);
    font-weight: 600;
  }
  & thead tr,
  & tbody tr:not(:last-child) {
    border-bottom: 1px solid var(--line);
  }
}
