.field {
  display: flex;
  flex-direction: column;
  min-width: 0;
  & > label {
    margin-bottom: 6px;
    font: var(--font-label);
  }
}
.control {
  width: 100%;
  min-height: var(--target-size);
  padding: 11px 14px;
  border-radius: var(--radius-control);
  background: var(--inset);
  resize: vertical;
  &:focus-visible {
    outline-offset: 0;
  }
  &[aria-invalid='true'] {
    outline: 2px solid var(--danger);
  }
  &[readonly],
  &:disabled {
    color: var(--text-secondary);
  }
}
.code {
  font: var(--font-page-title);
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.35em;
  text-align: center;
}
.select {
  position: relative;
  & select {
    padding-right: 36px;
    appearance: none;
    text-overflow: ellipsis;
    cursor: pointer;
  }
  & svg {
    position: absolute;
    top: 50%;
    right: 14px;
    translate: 0 -50%;
    pointer-events: none;
  }
}
.message {
  min-height: 1lh;
  margin-top: 4px;
  color: var(--text-secondary);
  font: var(--font-caption);
}
.error {
  color: var(--danger);
}
.search {
  display: flex;
  flex: 1 1 var(--search-width, 220px);
  align-items: center;
  gap: 8px;
  min-width: 0;
  max-width: 320px;
  height: var(--target-size);
  padding: 0 14px;
  border-radius: var(--radius-full);
  background: var(--surface, var(--card));
  color: var(--text-secondary);
  &:focus-within {
    outline: 2px solid var(--accent);
  }
  & input {
    width: 100%;
    min-width: 0;
    padding: 0;
    outline: none;
    background: none;
    color: var(--text);
    font: var(--font-label);
  }
}
