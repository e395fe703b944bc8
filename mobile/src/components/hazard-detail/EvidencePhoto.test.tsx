import { screen, waitFor } from "@testing-library/react-native";

import { attachPhoto } from "@/lib/photos/photo-files";
import { submitChange } from "@/lib/sync/submit-change";
import { HazardDetailScreen } from "@/screens/HazardDetailScreen";
import { buildReportPayload } from "@/testing/factories";
import { getSession } from "@/testing/get-session";
import type { TestDevice } from "@/testing/prepare-device";
import { pressButton } from "@/testing/interactions";
import { renderScreen } from "@/testing/render-screen";

const HAZARD_ID = "new-hazard";

/** Reports a hazard with one photo, applies `injectFault`, syncs, and opens the hazard. */
function renderOwnReport(injectFault: (device: TestDevice) => void) {
  return renderScreen(HazardDetailScreen, {
    params: { hazardId: HAZARD_ID },
    arrange: async (device) => {
      const session = getSession(device.services);
      const photoId = await attachPhoto(session, device.services.imagePicker, "file:///photo.jpg");
      injectFault(device);
      const payload = buildReportPayload({ photoIds: [photoId] });
      await submitChange(session, { hazardId: HAZARD_ID, type: "create_hazard", payload });
      await session.engine.sync();
      await session.engine.waitForUploads();
    },
  });
}

test("the photo of an unsent report is marked as not sent", async () => {
  await renderOwnReport(({ api }) => api.setOffline(true));

  expect(await screen.findByText("Not sent")).toBeOnTheScreen();
});

test("Retry uploads a failed photo again", async () => {
  const refusal = {
    status: 422,
    body: JSON.stringify({ error: { code: "invalid_image", message: "" } }),
  };
  const { services } = await renderOwnReport((device) => {
    jest.spyOn(device.services.files, "upload").mockResolvedValueOnce(refusal);
  });

  await pressButton("Retry photo upload");

  await waitFor(() => expect(services.files.upload).toHaveBeenCalledTimes(2));
});

test("a photo whose file is gone says so", async () => {
  await renderOwnReport(({ services }) => {
    jest.spyOn(services.files, "getUri").mockResolvedValue(null);
  });

  expect(await screen.findByText("File is missing")).toBeOnTheScreen();
});
