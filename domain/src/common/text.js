/** Removes case, accents, typographic apostrophes and repeated whitespace, for matching. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Removes invisible formatting characters and replaces typographic dashes with hyphens. */
export function normalizePastedText(text) {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}
