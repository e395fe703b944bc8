import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LabeledButton } from "@/components/ui";
import type { HazardEvent } from "@/lib/api/types";

import { DetailSection } from "./DetailSection";
import { TimelineEntry } from "./TimelineEntry";

// A hazard that is closed at the first attempt has seven events, and is shown whole.
const COLLAPSED_EVENT_COUNT = 7;

export function Timeline({ events }: { events: readonly HazardEvent[] }) {
  const { t } = useTranslation("hazards");
  const [isExpanded, setExpanded] = useState(false);
  const visibleEvents = events.slice(isExpanded ? 0 : -COLLAPSED_EVENT_COUNT).reverse();

  return (
    <DetailSection title={t("timeline.title")}>
      <View>
        {visibleEvents.map((event, index) => (
          <TimelineEntry key={event.id} event={event} isLast={index === visibleEvents.length - 1} />
        ))}
      </View>
      {visibleEvents.length < events.length ? (
        <LabeledButton
          label={t("timeline.showAll", { total: events.length })}
          variant="text"
          size="medium"
          onPress={() => setExpanded(true)}
        />
      ) : null}
    </DetailSection>
  );
}
