/* On a phone, a multiline input starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, a covered screen keeps its layout. FlashList cannot recover from rows of height 0. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
