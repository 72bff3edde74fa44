.shell {
  display: grid;
  grid-template-columns: 13.75rem minmax(0, 1fr);
  height: 100dvh;

  & > main {
    position: relative;
    overflow: auto;
    outline-offset: -2px;
  }
}

.menu {
  display: flex;
  flex-direction: column;
  gap: 0.25rem;
  padding: 1.25rem 0.75rem 0.75rem;
  overflow: auto;
  background: var(--hero);
  color: var(--onHero);
}

.heading {
  margin-bottom: 0.75rem;
}

.entry {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.375rem 0.75rem;
  border-radius: var(--mantine-radius-md);
  color: inherit;
  text-decoration: none;

  &:hover,
  &[aria-current] {
    background: #ffffff26;
  }
  &[aria-current] {
    font-weight: 600;
  }
  &:focus-visible {
    outline: 2px solid var(--onHero);
  }
}

/* Below Mantine's `md`, the menu folds into its first line, and takes the page's place when opened. */
@media (width < 62em) {
  .shell {
    grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
  }
  .menu {
    padding-block: 0.375rem;
  }
  .heading {
    margin: 0;
  }
  .menu[data-open='true'] {
    height: 100dvh;
  }
  /* It keeps its width, which a chart needs. */
  .menu[data-open='true'] + main {
    visibility: hidden;
  }
  .menu[data-open='false'] > :not(.heading) {
    display: none;
  }
}
