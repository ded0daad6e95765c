/* A multiline TextInput grows with its text on a phone, whereas a textarea has two fixed rows. */
textarea {
  field-sizing: content;
}

/* A covered screen keeps its layout on a phone. Without layout, FlashList mounts every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Matches lineBreakStrategyIOS="hangul-word". */
body {
  word-break: keep-all;
}
