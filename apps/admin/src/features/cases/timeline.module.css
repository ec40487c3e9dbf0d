.event {
  --avatar-size: 28px;
  position: relative;
  display: flex;
  gap: var(--gap);
  &:not(:last-child)::before {
    content: '';
    position: absolute;
    top: 32px;
    bottom: -8px;
    left: 13px;
    width: 2px;
    background: var(--divider);
  }
}
