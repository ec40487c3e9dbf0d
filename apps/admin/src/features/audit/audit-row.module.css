.entry {
  & + & {
    padding-top: var(--gap);
    border-top: 1px solid var(--divider);
  }
  & summary {
    border-radius: var(--radius-control);
    list-style: none;
    cursor: pointer;
  }
  & [open] .chevron {
    rotate: 180deg;
  }
}
.chevron {
  margin-inline: 8px;
  color: var(--text-secondary);
  transition: rotate var(--duration-press);
}
.changes {
  display: grid;
  gap: 4px;
  margin: 10px 0 0 52px;
  padding: 12px 14px;
  border-radius: var(--radius-control);
  background: var(--inset);
  font: var(--font-caption);
}
