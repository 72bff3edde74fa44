.facts {
  margin: -0.75rem 0;
}

.fact {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.125rem 0.75rem;
  padding: 0.6875rem 0;

  & + & {
    border-top: 1px solid var(--line);
  }
  & dt {
    color: var(--muted);
  }
  & dd {
    margin-inline-start: auto;
    font-weight: 600;
    text-align: end;
    overflow-wrap: anywhere;
  }
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--mantine-spacing-xs);
  padding-block: 0.5rem;

  & + & {
    border-top: 1px solid var(--line);
  }
}
