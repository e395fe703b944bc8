import { SkeletonBlock } from "@/components/ui";
import { radii } from "@/theme";

export function HazardDetailSkeleton() {
  return (
    <>
      <SkeletonBlock height={186} radius={radii.card} />
      <SkeletonBlock width={200} height={24} radius={radii.label} />
      <SkeletonBlock height={48} />
      <SkeletonBlock width="60%" height={16} />
      <SkeletonBlock height={80} radius={radii.card} />
    </>
  );
}
