.row {
  display: flex;
  align-items: center;
  gap: var(--gap);
}
li.row + li.row {
  padding-top: var(--gap);
  border-top: 1px solid var(--divider);
}
.text {
  flex: 1;
  min-width: 0;
}
.details {
  display: grid;
  gap: 8px;
  font: var(--font-caption);
  & > div {
    display: flex;
    justify-content: space-between;
    gap: var(--card-padding);
    min-width: 0;
  }
  & dt {
    flex: none;
    color: var(--text-secondary);
  }
  & dd {
    font-weight: 500;
    text-align: end;
    overflow-wrap: anywhere;
  }
}
