/* A phone-width column on a neutral page. */
html {
  background: #8d8286;
}

body {
  max-width: 430px;
  margin: 0 auto !important;
}

/* As on a phone: scroll bars take no space, and inputs have no outline and grow with their text. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* As on a phone, a covered screen keeps its layout. FlashList cannot measure rows without one. */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
