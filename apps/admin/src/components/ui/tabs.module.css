.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.tab {
  display: flex;
  align-items: center;
  height: var(--target-size);
  padding: 0 16px;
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
