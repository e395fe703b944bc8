import { useTranslation } from "react-i18next";

import { StatusLabel } from "@/components/ui";
import type { Category } from "@/lib/api/types";

import { CATEGORY_ICONS } from "./hazard-appearance";

export function CategoryLabel({ category }: { category: Category }) {
  const { t } = useTranslation("common");
  return (
    <StatusLabel
      label={t(`category.${category}`)}
      variant="neutral"
      icon={CATEGORY_ICONS[category]}
    />
  );
}
