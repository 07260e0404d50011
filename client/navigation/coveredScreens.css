/* Removes covered screens and inactive tabs from view and from the focus order. */
[aria-hidden='true']:has(a, button) {
  visibility: hidden;
}
