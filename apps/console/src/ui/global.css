@import '@mantine/core/styles.layer.css';
@import '@mantine/notifications/styles.layer.css';

body {
  background: var(--background);
}

.mantine-Input-input:not(:focus, [data-error]),
.mantine-Checkbox-input:not(:checked),
.mantine-Radio-radio:not(:checked) {
  border-color: var(--fieldLine);
}

.mantine-Checkbox-icon,
.mantine-Radio-icon {
  color: var(--onPrimary);
}

.mantine-Table-th {
  color: var(--muted);
}

/* In line with the panel's title and facts. */
.mantine-Table-tr > :first-child {
  padding-inline-start: 0;
}

.mantine-Modal-title {
  font-size: 1.125rem;
  font-weight: 600;
}
