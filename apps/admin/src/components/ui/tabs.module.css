.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: clamp(4px, 4vw - 9px, 8px);
}
.tab {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 60px;
  height: var(--target-size);
  padding: 0 clamp(6px, 10vw - 26px, 16px);
  border-radius: var(--radius-full);
  background: var(--card);
  font: var(--font-label);
  transition: background var(--duration-press);
  &:hover {
    background: var(--fill);
  }
  &[aria-current] {
    background: var(--text);
    color: var(--background);
  }
}
