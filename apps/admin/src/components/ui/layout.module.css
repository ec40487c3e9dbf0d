.stack {
  display: flex;
  flex-direction: column;
  min-width: 0;
}
.row {
  display: flex;
  align-items: center;
  min-width: 0;
}
.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(var(--column-width, 240px), 100%), 1fr));
}
.wrap {
  flex-wrap: wrap;
}
.justified {
  justify-content: space-between;
}
.none {
  gap: 0;
}
.small {
  gap: 8px;
}
.medium {
  gap: var(--gap);
}
.card {
  padding: var(--card-padding);
  border-radius: var(--radius-card);
  background: var(--card);
}
