.desk {
  display: grid;
  grid-template: minmax(0, 1fr) / clamp(18rem, 24vw, 22rem) minmax(0, 1fr);
  height: 100%;
}

.queue {
  display: flex;
  flex-direction: column;
  border-inline-end: 1px solid var(--line);
  background: var(--surface);
}

.rows {
  flex: 1;
  overflow: auto;
  border-top: 1px solid var(--line);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
  padding: 0.625rem 1.25rem;
  border-bottom: 1px solid var(--line);
  color: inherit;
  text-decoration: none;
  outline-offset: -2px;
  content-visibility: auto;
  contain-intrinsic-height: auto 3rem;

  &:hover {
    background: var(--background);
  }
  &[aria-current] {
    background: var(--primaryTint);
  }
}

.category {
  margin: 0;
  font-weight: 600;
}

.reference {
  margin: 0;
  color: var(--muted);
}

.pane {
  overflow: auto;
  container-type: inline-size;

  /* A case brings its own margins, which what stands in for it lacks. */
  & > :is([role='alert'], [role='progressbar']) {
    margin: var(--mantine-spacing-lg);
  }
}

.columns {
  display: grid;
  flex: 1;
  gap: 1rem;
  grid-template: auto 80dvh / minmax(0, 1fr);

  @container (width > 42rem) {
    grid-template: 1fr / 21rem minmax(0, 1fr);
  }
}

/* Below Mantine's `sm`, an open case takes the queue's place. */
@media (width < 48em) {
  .desk {
    display: block;
    height: auto;
  }
  .rows {
    max-height: 70dvh;
  }
  .desk[data-has-case='true'] .queue {
    display: none;
  }
}
