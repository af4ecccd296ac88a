/** A phone has no page to mark. */
export function markLanguage() {}
