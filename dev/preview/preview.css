/* On a phone, a multiline input starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}
