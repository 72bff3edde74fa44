.axis {
  position: relative;
  display: grid;
  gap: 2px;
  min-height: 1.75rem;
  margin-block: 0.5rem;
  border-radius: 0.5rem;
  background: var(--background);

  /* The moment of the check. */
  &::after {
    content: '';
    position: absolute;
    inset: -0.375rem calc(50% - 1.5px);
    background: var(--bad);
  }
}

.span {
  height: 1.75rem;
  overflow: hidden;
  border: 1px solid var(--good);
  border-radius: 0.5rem;
  background: var(--goodTint);
  color: var(--good);
  font-weight: 600;
  line-height: 1.625rem;
  text-indent: 0.5rem;

  & > span {
    position: relative;
    z-index: 1;
    background: inherit;
  }
}
