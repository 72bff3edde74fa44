.week {
  position: relative;
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 0.25rem 0.75rem;
}

.hours {
  display: flex;
  grid-column: 2;
  justify-content: space-between;
  color: var(--muted);
}

.day {
  display: flex;
  min-width: 0;
  margin: 0;
  padding: 0;
  list-style: none;

  & li {
    overflow: hidden;
    border-inline: 1px solid var(--surface);
    border-radius: 0.4375rem;
    font-size: var(--mantine-font-size-xs);
    line-height: 1.875rem;
    text-align: center;
    white-space: nowrap;
  }
  & [data-kind='free'] {
    background: var(--background);
    color: var(--muted);
  }
  & [data-kind='steps'] {
    background: color-mix(in srgb, var(--primary) 12%, var(--primaryTint));
    color: var(--primary);
  }
  & [data-kind='peak'] {
    background: var(--primary);
    color: var(--onPrimary);
  }
}
