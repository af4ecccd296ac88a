/** Screen readers choose their voice by the page's language. */
export function markLanguage(language) {
  document.documentElement.lang = language;
}
