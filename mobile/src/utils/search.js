function buildSearchKey(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Keeps the options whose label has every word of query, ignoring case, accents and spacing. */
export function filterOptions(options, query) {
  const words = query.split(/\s+/).map(buildSearchKey).filter(Boolean);
  return options.filter((option) => {
    const key = buildSearchKey(option.label);
    return words.every((word) => key.includes(word));
  });
}
