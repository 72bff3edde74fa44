.frame {
  container-type: inline-size;
}

.month {
  width: 100%;
  table-layout: fixed;
  border-collapse: collapse;

  & th {
    padding: 0.25rem;
    color: var(--muted);
    text-align: start;
  }
  & td {
    height: 4.5rem;
    padding: 0.25rem;
    border: 1px solid var(--line);
    vertical-align: top;
  }
  & [aria-current] {
    padding: 0 0.5rem;
    border-radius: 1rem;
    background: var(--primary);
    color: var(--onPrimary);
  }
}

.entry {
  display: block;
  width: 100%;
  margin-top: 0.25rem;
  padding: 0.125rem 0.375rem;
  border-radius: 0.375rem;
  font-size: var(--mantine-font-size-xs);
  line-height: 1.35;

  & b {
    display: block;
    font-weight: 600;
    overflow-wrap: anywhere;
  }
}

/* The whole week stays in view. The list below it has each entry in full. */
@container (width < 40rem) {
  .month {
    font-size: var(--mantine-font-size-xs);

    & :is(th, td) {
      padding-inline: 1px;
      text-align: center;
      overflow-wrap: anywhere;
    }
    & th {
      font-size: 0.6875rem;
    }
  }

  .entry {
    padding: 0.375rem 0.125rem;

    & b {
      overflow: hidden;
      white-space: nowrap;
      text-overflow: ellipsis;
    }
    & span {
      display: none;
    }
  }
}
