import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { SearchField } from "@/components/ui";

import { OptionList, optionSearchStyles, type Option, type SelectionProps } from "./OptionList";

/** Searches `options` on the phone. Those selected at the start come first. */
export function OptionSearch({
  options,
  placeholder,
  ...selection
}: SelectionProps & { options: Option[]; placeholder: string }): ReactElement {
  const [search, setSearch] = useState("");
  const [initialIds] = useState(() => new Set(selection.selectedIds));
  const words = search.toLowerCase().split(/\s+/);
  const matches = options
    .filter(({ title, subtitle = "" }) =>
      words.every((word) => `${title} ${subtitle}`.toLowerCase().includes(word)),
    )
    .sort((first, second) => Number(initialIds.has(second.id)) - Number(initialIds.has(first.id)));

  return (
    <View style={optionSearchStyles.container}>
      <SearchField value={search} onChangeText={setSearch} placeholder={placeholder} />
      <OptionList options={matches} search={search} {...selection} />
    </View>
  );
}
