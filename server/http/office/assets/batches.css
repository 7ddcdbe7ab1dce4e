.batches {
  max-width: 1000px;
}
.batches h2 {
  margin-top: 12px;
}
.batches h3 {
  margin: 0;
}
.batches .empty {
  padding-block: 24px;
}
.batches form,
.batches .made {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}
.batches form p {
  line-height: var(--control);
}
.batches .made {
  align-items: center;
  justify-content: space-between;
}
.batches .downloads a + a {
  margin-left: 12px;
}
