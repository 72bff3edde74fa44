@import '@mantine/core/styles.layer.css';
@import '@mantine/notifications/styles.layer.css';

body {
  background: var(--background);
}

/* Until the first read answers, there is no page around its state. */
#root > :is([role='alert'], [role='progressbar']) {
  max-width: 32rem;
  margin: 15vh auto 0;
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

.mantine-Modal-title {
  font-size: 1.125rem;
  font-weight: 600;
}

/* In a narrow window with large text, a control wraps or shrinks rather than being cut off. */
@media (width < 30em) {
  .mantine-Button-root {
    height: auto;
    min-height: var(--button-height, var(--button-height-sm));
    /* Unlike a button, a link does not centre its label by itself. */
    align-content: center;
  }

  .mantine-Button-label {
    white-space: normal;
  }

  .mantine-InputWrapper-root {
    max-width: 100%;
  }
}
