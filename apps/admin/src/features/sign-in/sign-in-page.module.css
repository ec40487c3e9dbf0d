.page {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 28px;
  padding: 16vh var(--gutter) var(--gutter);
}
.card {
  --card-padding: 28px;
  --radius-card: var(--radius-hero);
  --gap: 20px;
  width: min(420px, 100%);
}
