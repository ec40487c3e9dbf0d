.rules {
  max-height: max(420px, 100dvh - 112px);
  /* Keeps a focused cell clear of the sticky header row and column. */
  scroll-padding: 72px 0 16px 160px;
  & :is(th, td) {
    height: 46px;
    padding-block: 2px;
    background: var(--card);
  }
  & :is(td, thead th + th) {
    padding-inline: 8px;
    text-align: center;
  }
  & thead th {
    position: sticky;
    top: 0;
    z-index: 1;
    height: 52px;
    box-shadow: 0 1px var(--divider);
  }
  & thead th + th {
    min-width: 76px;
    color: var(--text);
    font: var(--font-label);
  }
  & th:first-child {
    position: sticky;
    left: 0;
    width: 30%;
    min-width: 128px;
  }
  & thead th:first-child {
    z-index: 2;
  }
  & th span:first-child {
    margin-right: 4px;
  }
  & th span:last-child {
    display: inline-block;
  }
  & :is(.bulkRow tr, tbody tr:hover) > * {
    background: var(--inset);
  }
  & .inactive input {
    filter: grayscale(1);
  }
  & tbody tr td.changed {
    background: var(--warning-tint);
  }
}
