import { useIsMutating, useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { readOpenPickerKey, writeOpenPickerKey } from "@/lib/photos/open-picker";
import type { ImagePickResult } from "@/platform/image-picker";

import { useAttachPhoto } from "./use-attach-photo";
import { useServices } from "./use-services";

const ATTACH_MUTATION_KEY = ["attach-picked-photos"];

export type PhotoOrigin = "camera" | "gallery";

interface PhotoPickerOptions {
  remainingCount: number;
  recoveryKey: string;
  /** Called once per stored photo, so that a later failure does not lose the earlier ones. */
  onAttach: (photoId: string) => void;
  onBeforePick?: () => Promise<void>;
}

interface PhotoPicker {
  pickPhotos: (origin: PhotoOrigin) => void;
  isAttaching: boolean;
  hasFailed: boolean;
  deniedOrigin: PhotoOrigin | undefined;
}

/** A form that was submitted now would lack the photos that are still being stored. */
export function useIsAttachingPhotos(): boolean {
  return useIsMutating({ mutationKey: ATTACH_MUTATION_KEY }) > 0;
}

export function usePhotoPicker({
  remainingCount,
  recoveryKey,
  onAttach,
  onBeforePick,
}: PhotoPickerOptions): PhotoPicker {
  const { imagePicker, keyValueStore } = useServices();
  const attachPhoto = useAttachPhoto();

  async function openPicker(origin: PhotoOrigin): Promise<ImagePickResult> {
    await onBeforePick?.();
    await writeOpenPickerKey(keyValueStore, recoveryKey);
    return origin === "camera"
      ? imagePicker.takePhoto()
      : imagePicker.pickFromGallery(remainingCount);
  }

  const attach = useMutation({
    mutationKey: ATTACH_MUTATION_KEY,
    mutationFn: async (uris: string[]) => {
      for (const uri of uris.slice(0, remainingCount)) onAttach(await attachPhoto.mutateAsync(uri));
    },
  });

  const pick = useMutation({
    mutationFn: openPicker,
    onMutate: () => attach.reset(),
    onSuccess: (result) => {
      if (result.status === "picked") attach.mutate(result.uris);
    },
    onSettled: () => writeOpenPickerKey(keyValueStore, null),
  });

  // Android may kill the app while its camera is open, and keeps the result for the next launch.
  const recoverPhotos = useEffectEvent(async () => {
    if ((await readOpenPickerKey(keyValueStore)) !== recoveryKey) return;
    await writeOpenPickerKey(keyValueStore, null);
    const uris = await imagePicker.getPendingUris();
    if (uris.length > 0) attach.mutate(uris);
  });

  useEffect(() => void recoverPhotos(), []);

  return {
    pickPhotos: pick.mutate,
    isAttaching: attach.isPending,
    hasFailed: pick.isError || attach.isError,
    deniedOrigin: pick.data?.status === "denied" ? pick.variables : undefined,
  };
}
