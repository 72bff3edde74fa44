.sign,
.plate {
  display: inline-flex;
  align-items: center;
  gap: 0.625rem;
  padding: 0.125rem 0.625rem;
  border-radius: 0.4375rem;
  color: var(--ink);
  font-weight: 600;
  direction: ltr;
  vertical-align: middle;
}

.sign {
  background: var(--sign);
}

.plate {
  border: 1.5px solid;
  background: var(--plate);
  font-size: 1.125rem;

  & small {
    font-size: 0.5625rem;
    line-height: 1.25;
    text-align: center;
    text-transform: uppercase;
  }
}
