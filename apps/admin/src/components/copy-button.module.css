.button {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: 4px;
  margin-block: -3px;
  padding-block: 3px;
  border-radius: 4px;
  white-space: nowrap;
  &:hover {
    color: var(--accent);
  }
}
.copied {
  color: var(--success);
}
