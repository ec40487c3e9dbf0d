.footnote {
  text-align: center;
}
