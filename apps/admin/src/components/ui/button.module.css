.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  max-width: 100%;
  border-radius: var(--radius-full);
  transition:
    scale var(--duration-press),
    opacity var(--duration-press),
    background var(--duration-press);
  &:hover {
    opacity: 0.9;
  }
  &:active {
    scale: 0.98;
  }
  &:disabled {
    opacity: 0.4;
    cursor: not-allowed;
  }
}
.large {
  min-height: var(--button-height);
  padding: 8px 24px;
  font: var(--font-button);
}
.compact {
  min-height: var(--target-size);
  padding: 6px 18px;
  font: var(--font-label);
}
.primary {
  background: var(--primary);
  color: var(--on-primary);
}
.secondary {
  background: var(--fill);
}
.danger {
  background: var(--danger-tint);
  color: var(--danger);
}
.plain {
  color: var(--accent);
}
.icon {
  width: var(--target-size);
  height: var(--target-size);
  &:hover:enabled {
    background: var(--fill);
  }
}
