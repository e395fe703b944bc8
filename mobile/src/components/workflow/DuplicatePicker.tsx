import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { HazardPhoto } from "@/components/hazards/HazardPhoto";
import { FieldFrame, OptionRow, SearchField } from "@/components/ui";
import { useHazardList } from "@/hooks/use-hazard-list";
import type { HazardListItem, LocalHazard } from "@/lib/hazards/types";
import { sizes, spacing } from "@/theme";

const MAX_CANDIDATE_COUNT = 8;
const EXCERPT_LENGTH = 80;

function getExcerpt(description: string): string {
  const characters = Array.from(description);
  return characters.length > EXCERPT_LENGTH
    ? `${characters.slice(0, EXCERPT_LENGTH).join("")}…`
    : description;
}

interface DuplicatePickerProps {
  hazard: LocalHazard;
  value: HazardListItem | null;
  onChange: (original: HazardListItem) => void;
  hasError: boolean;
}

/** Offers the zone's other open hazards, and the rest of the plant's through a search. */
export function DuplicatePicker({ hazard, value, onChange, hasError }: DuplicatePickerProps) {
  const { t } = useTranslation("hazards");
  const [searchText, setSearchText] = useState("");
  const search = searchText.trim();
  const { data: hazards } = useHazardList({
    ...(search ? { search, plant: hazard.plantId } : { zone: hazard.zoneId }),
    state: "open",
    limit: MAX_CANDIDATE_COUNT + 1,
  });
  const matches = hazards?.filter(({ id, refNo }) => id !== hazard.id && refNo !== null) ?? [];
  // The choice stays in view when a new search no longer matches it.
  const options =
    value && !matches.some(({ id }) => id === value.id) ? [value, ...matches] : matches;
  const emptyHint = t(search ? "reject.noMatches" : "reject.noCandidates");

  return (
    <FieldFrame
      label={t("reject.duplicateOf")}
      hint={hazards && matches.length === 0 ? emptyHint : undefined}
      error={hasError ? t("reject.duplicateRequired") : undefined}
    >
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t("myItems.searchPlaceholder")}
      />
      <View role="radiogroup" aria-label={t("reject.duplicateOf")} style={styles.options}>
        {options.map((option) => (
          <OptionRow
            key={option.id}
            title={`${option.refNo} · ${option.zoneName}`}
            subtitle={getExcerpt(option.description)}
            leading={
              option.photoId ? (
                <HazardPhoto photoId={option.photoId} size="thumbnail" style={styles.photo} />
              ) : null
            }
            selected={option.id === value?.id}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  photo: { width: sizes.touchTarget, height: sizes.touchTarget },
});
