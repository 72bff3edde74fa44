.pill {
  display: inline-block;
  flex: none;
  width: fit-content;
  padding: 0 0.625rem;
  border-radius: 1rem;
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  line-height: 1.5rem;
  white-space: nowrap;
}
