import { useEffect } from 'react';

import { SearchField } from '@/components/ui/search-field';
import { updateLogFilter, useLogFilterStore } from '@/stores/log-filter';

const DEBOUNCE_MS = 200;

/** A keystroke renders only this field. The list follows once typing pauses. */
export function LogTextFilter() {
  const inputText = useLogFilterStore((state) => state.inputText);
  const appliedText = useLogFilterStore((state) => state.filter.text);
  const text = inputText.trim();

  useEffect(() => {
    if (text === appliedText) return;
    const timer = setTimeout(() => updateLogFilter({ text }), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, appliedText]);

  return (
    <SearchField
      label="Filter by text"
      value={inputText}
      onChangeText={(nextText) => useLogFilterStore.setState({ inputText: nextText })}
    />
  );
}
