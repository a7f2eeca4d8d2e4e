/*
 * A phone keeps the layout of a covered screen, but the web navigator sets display: none. FlashList then
 * measures every row as 0, which resets its scroll position and requests page after page.
 */
[inert][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
}

/* A multiline field grows with its text on a phone. */
textarea {
    field-sizing: content;
}
