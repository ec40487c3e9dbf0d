.describedHeader {
  margin-bottom: 8px;
}
