.queue {
  --search-width: 112px;
}
.case {
  container: case / inline-size;
}
.placeholder {
  padding-top: 22vh;
}

@media (width >= 1100px) {
  .columns {
    display: grid;
    grid-template-columns: 304px minmax(0, 1fr);
    align-items: start;
    gap: var(--gutter);
  }
  /* The padding keeps focus and selection outlines inside the scroll container. */
  .queue {
    position: sticky;
    top: 0;
    max-height: 100dvh;
    margin: -24px -6px;
    padding: 24px 6px;
    overflow-y: auto;
    scrollbar-width: thin;
  }
}
@media (width < 1100px) {
  .withCase .queue,
  .placeholder {
    display: none;
  }
}
