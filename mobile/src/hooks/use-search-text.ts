import { useState } from "react";

import { useDebouncedValue } from "./use-debounced-value";

const SEARCH_DELAY_MS = 250;

/** Holds a SearchField's text, and `search`: its trimmed value once typing has paused. */
export function useSearchText() {
  const [value, onChangeText] = useState("");
  const search = useDebouncedValue(value.trim(), SEARCH_DELAY_MS);
  return { search, fieldProps: { value, onChangeText } };
}
