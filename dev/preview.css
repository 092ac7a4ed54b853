/* A phone draws no focus outline around a text input. */
input,
textarea {
  outline: none;
}
