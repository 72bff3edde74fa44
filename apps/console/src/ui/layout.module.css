.facts {
  margin: -12px 0;
}

.fact {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 12px;
  padding: 11px 0;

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
