.payoutAmount {
  max-width: 40%;
  text-align: end;
}
