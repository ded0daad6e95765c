/* A multiline TextInput grows with its text on a phone, whereas a textarea has two fixed rows. */
textarea {
  field-sizing: content;
}
