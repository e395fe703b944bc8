import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import * as ExpoImagePicker from "expo-image-picker";

import type { EncodedImage, ImagePicker, ImagePickResult } from "../image-picker";

const JPEG_QUALITY = 0.8;

function toPickResult(result: ExpoImagePicker.ImagePickerResult): ImagePickResult {
  return result.canceled
    ? { status: "cancelled" }
    : { status: "picked", uris: result.assets.map((asset) => asset.uri) };
}

async function saveJpeg(image: ImageRef): Promise<EncodedImage> {
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  return { uri, width, height };
}

export const imagePicker: ImagePicker = {
  async takePhoto() {
    const permission = await ExpoImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) {
      return { status: "denied" };
    }
    return toPickResult(await ExpoImagePicker.launchCameraAsync({ mediaTypes: ["images"] }));
  },

  // The system's photo picker needs no permission.
  async pickFromGallery(selectionLimit) {
    return toPickResult(
      await ExpoImagePicker.launchImageLibraryAsync({
        mediaTypes: ["images"],
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit,
      }),
    );
  },

  async getPendingUris() {
    const result = await ExpoImagePicker.getPendingResultAsync();
    const assets = result !== null && "assets" in result ? result.assets : null;
    return assets?.map((asset) => asset.uri) ?? [];
  },

  async encodeJpeg(uri, maxEdgePixels) {
    const context = ImageManipulator.manipulate(uri);
    // Decoded bitmaps take tens of megabytes, too much to leave to the garbage collector.
    const nativeObjects: { release(): void }[] = [context];
    try {
      let image = await context.renderAsync();
      nativeObjects.push(image);
      if (Math.max(image.width, image.height) > maxEdgePixels) {
        const size =
          image.width >= image.height ? { width: maxEdgePixels } : { height: maxEdgePixels };
        image = await context.resize(size).renderAsync();
        nativeObjects.push(image);
      }
      return await saveJpeg(image);
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
