/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/*
 * A phone keeps the layout of a covered screen. The navigators' web views remove it, and FlashList,
 * which then measures each row as 0 px high, would mount every record to fill its viewport.
 */
:is([hidden], [aria-hidden='true'])[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
