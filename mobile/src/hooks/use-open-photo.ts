import { useNavigation } from "@react-navigation/native";

import type { LocalHazard } from "@/lib/hazards/types";
import { getAllEvidence } from "@/lib/resolving/evidence";

/** Returns a function that opens the viewer on one photo, with the hazard's others beside it. */
export function useOpenPhoto(hazard: LocalHazard): (photoId: string) => void {
  const navigation = useNavigation();
  return (photoId) => {
    const evidence = getAllEvidence(hazard);
    const photoIds = evidence.map(({ id }) => id);
    navigation.navigate("PhotoViewer", {
      photoIds,
      photoKinds: evidence.map(({ kind }) => kind),
      index: photoIds.indexOf(photoId),
    });
  };
}
