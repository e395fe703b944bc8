import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderScreen } from "@/testing/render-screen";

import { ModalSheet } from "./ModalSheet";

async function renderAndPressClose(hasUnsavedChanges) {
  const onClose = jest.fn();
  await renderScreen(
    () => (
      <ModalSheet title="Return" hasUnsavedChanges={hasUnsavedChanges} onClose={onClose}>
        {null}
      </ModalSheet>
    ),
    { signedIn: false },
  );
  fireEvent.press(await screen.findByRole("button", { name: "Close" }));
  return onClose;
}

test("closes at once without unsaved changes", async () => {
  const onClose = await renderAndPressClose(false);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("stays open when the user keeps editing", async () => {
  const onClose = await renderAndPressClose(true);

  fireEvent.press(await screen.findByRole("button", { name: "Keep editing" }));

  await waitFor(() => expect(screen.queryByTestId("confirm-dialog")).toBeNull());
  expect(onClose).not.toHaveBeenCalled();
});

test("closes when the user discards the changes", async () => {
  const onClose = await renderAndPressClose(true);

  fireEvent.press(await screen.findByRole("button", { name: "Discard" }));

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});
