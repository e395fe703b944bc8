import { screen } from "@testing-library/react-native";

import { renderScreen } from "@/testing/render-screen";

import { PhotoViewerScreen } from "./PhotoViewerScreen";

test("the viewer names the photo that it opens on", async () => {
  const params = { photoIds: ["first", "second"], photoKinds: ["before", "after"], index: 1 };

  await renderScreen(PhotoViewerScreen, { params });

  expect(await screen.findByText("After · Photo 2 of 2")).toBeOnTheScreen();
});

test("a photo that cannot be downloaded is explained", async () => {
  await renderScreen(PhotoViewerScreen, {
    params: { photoIds: ["first"], index: 0 },
    arrange: ({ api }) => api.setOffline(true),
  });

  expect(await screen.findByText("This photo isn't on this phone yet.")).toBeOnTheScreen();
});
