import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { attachPhoto } from "@/lib/photos/photo-files";

import { useServices } from "./use-services";
import { useSession } from "./use-session";

/** Takes the URI of a picked image, and resolves to the id of the stored photo. */
export function useAttachPhoto(): UseMutationResult<string, Error, string> {
  const session = useSession();
  const { imagePicker } = useServices();
  return useMutation({ mutationFn: (uri: string) => attachPhoto(session, imagePicker, uri) });
}
