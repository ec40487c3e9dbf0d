.layout {
  display: grid;
  align-items: start;
  gap: var(--gap);
}
.lists {
  align-items: start;
}
@media (width >= 1100px) {
  .layout {
    grid-template-columns: 304px minmax(0, 1fr);
  }
}
