.amountFields {
  --column-width: 120px;
}
.list {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(340px, 100%), 1fr));
  gap: var(--gap);
}
.liquidity {
  margin-top: auto;
}
