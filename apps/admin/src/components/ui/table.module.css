.container {
  position: relative;
  overflow-x: auto;
  border-radius: var(--radius-card);
  background: var(--card);
}
.table {
  width: 100%;
  border-collapse: separate;
  border-spacing: 0;
  & :where(th, td) {
    padding: 12px var(--card-padding);
    font-weight: inherit;
    text-align: start;
  }
  & :where(thead th) {
    color: var(--text-secondary);
    font: var(--font-pill);
  }
  & :where(tbody th, tbody td) {
    border-top: 1px solid var(--divider);
  }
}
