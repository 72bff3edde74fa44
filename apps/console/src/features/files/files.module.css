.viewer {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  min-height: 24rem;
}

.stage {
  flex: 1;
  overflow: auto;
  border-radius: var(--mantine-radius-md);
  background: var(--background);
  container-type: size;
}

.page {
  display: block;
  width: calc(100% * var(--zoom));
  margin-bottom: 0.5rem;
}

.frame {
  position: relative;
  width: calc(100cqw * var(--zoom));
  height: calc(100cqh * var(--zoom));
  overflow: hidden;
  container-type: size;

  &[data-tall='true'] {
    width: calc(min(100cqw, 30rem) * var(--zoom));
    height: auto;
    margin-inline: auto;
  }
  &[data-wide='true'] {
    width: auto;
  }

  & img {
    position: absolute;
    top: 50%;
    left: 50%;
    width: 100cqw;
    height: 100cqh;
    translate: -50% -50%;
    object-fit: contain;
  }
  & img[data-sideways='true'] {
    width: 100cqh;
    height: 100cqw;
  }
}
