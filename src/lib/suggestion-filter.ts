const MAX_SUGGESTION_COUNT = 8;

/** Returns the first suggestions that contain `text` in any case, without the one that equals it. */
export function filterSuggestions(suggestions: readonly string[], text: string): string[] {
  const searchText = text.trim().toLowerCase();
  return suggestions
    .filter((suggestion) => suggestion !== text && suggestion.toLowerCase().includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
}
