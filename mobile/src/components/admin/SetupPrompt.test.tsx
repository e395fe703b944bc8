import { fireEvent, screen } from "@testing-library/react-native";

import { buildUser } from "@/testing/factories";
import { getCurrentRoute, renderScreen } from "@/testing/render-screen";

import { SetupPrompt } from "./SetupPrompt";

test("leads an admin without a plant to Admin", async () => {
  await renderScreen(SetupPrompt, { user: buildUser({ roles: ["ehs", "admin"], plantIds: [] }) });

  fireEvent.press(screen.getByRole("button", { name: "Open Admin" }));

  expect(getCurrentRoute().name).toBe("Admin");
});

test.each([
  ["an admin who has a plant", { roles: ["ehs", "admin"] }],
  ["a reporter without a plant", { roles: ["reporter"], plantIds: [] }],
])("is hidden from %s", async (_description, overrides) => {
  await renderScreen(SetupPrompt, { user: buildUser(overrides) });

  expect(screen.queryByText("Set up your site")).not.toBeOnTheScreen();
});
