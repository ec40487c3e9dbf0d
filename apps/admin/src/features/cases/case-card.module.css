.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr) fit-content(45%);
  gap: var(--gap);
  padding: var(--card-padding);
  border-radius: var(--radius-card);
  background: var(--card);
  transition: box-shadow var(--duration-press);
  &:hover {
    box-shadow: 0 0 0 2px var(--fill);
  }
  &[aria-current] {
    box-shadow: 0 0 0 2px var(--accent);
  }
}
.titles p {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.amount {
  font-variant-numeric: tabular-nums;
  text-align: end;
  overflow-wrap: anywhere;
}
