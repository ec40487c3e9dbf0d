.layout {
  display: grid;
  grid-template-columns: 228px minmax(0, 1fr);
}
.sidebarColumn {
  background: var(--card);
}
.content {
  max-width: 1560px;
  padding: 24px var(--gutter);
}
@media (width < 800px) {
  .layout {
    --gutter: 16px;
    grid-template-columns: minmax(0, 1fr);
  }
}
