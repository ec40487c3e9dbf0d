.payoutAmount {
  max-width: 40%;
  text-align: end;
}
.details {
  display: grid;
  align-items: start;
  gap: var(--gap);
}
@media (width >= 1100px) {
  .details {
    grid-template-columns: repeat(3, minmax(0, 1fr));
    & > :first-child {
      grid-column: span 2;
    }
  }
}
