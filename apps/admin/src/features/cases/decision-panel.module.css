.panel {
  --card-padding: 20px;
}
.footnote {
  text-align: center;
}
