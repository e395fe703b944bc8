import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { readDraft } from "@/lib/database/drafts";
import { getActionDraftKey } from "@/lib/resolving/action-form";
import { buildAssignedHazard, buildAssignee } from "@/testing/factories";
import { getSession } from "@/testing/get-session";
import { pressButton } from "@/testing/interactions";
import { waitForPushedChange } from "@/testing/render-hazard";
import { renderScreen } from "@/testing/render-screen";

import { ActionFormScreen } from "./ActionFormScreen";

async function renderForm(hazard = buildAssignedHazard({ status: "Acknowledged" })) {
  const device = await renderScreen(ActionFormScreen, {
    user: buildAssignee(),
    hazards: [hazard],
    params: { hazardId: hazard.id },
  });
  fireEvent.changeText(await screen.findByLabelText("What did you do?"), "Moved the pallets");
  return device;
}

function readActionDraft(services, hazardId) {
  const { database } = getSession(services);
  return database.read((executor) => readDraft(executor, getActionDraftKey(hazardId)));
}

async function takeAfterPhoto() {
  fireEvent.press(
    within(screen.getByLabelText("After photos")).getByRole("button", { name: "Camera" }),
  );
  await screen.findByRole("button", { name: "Mark up photo 1" });
}

test("the draft follows every edit, photos included", async () => {
  const hazard = buildAssignedHazard({ status: "Acknowledged" });
  const { services } = await renderForm(hazard);

  await takeAfterPhoto();

  await waitFor(async () =>
    expect(await readActionDraft(services, hazard.id)).toMatchObject({
      values: { description: "Moved the pallets", afterPhotoIds: [expect.any(String)] },
    }),
  );
});

test("saving the action leaves no draft", async () => {
  const hazard = buildAssignedHazard({ status: "Acknowledged" });
  const { api, services } = await renderForm(hazard);
  await takeAfterPhoto();

  await pressButton("Save Action");
  await waitForPushedChange(api);

  expect(await readActionDraft(services, hazard.id)).toBeNull();
});

test("an action needs an after photo", async () => {
  await renderForm();

  await pressButton("Save Action");

  expect(await screen.findByText("Add at least one after photo")).toBeOnTheScreen();
});

test("a saved action carries its text, photo and control type", async () => {
  const { api } = await renderForm();
  await takeAfterPhoto();
  fireEvent.press(screen.getByRole("radio", { name: /Elimination/ }));

  await pressButton("Save Action");

  expect((await waitForPushedChange(api)).payload).toMatchObject({
    description: "Moved the pallets",
    afterPhotoIds: [expect.any(String)],
    controlType: "elimination",
  });
});

test("an action cannot be saved for a hazard that was given to someone else", async () => {
  await renderForm(buildAssignedHazard({ status: "Acknowledged", assigneeId: "user-other" }));

  expect(screen.getByRole("button", { name: "Save Action" })).toBeDisabled();
});
