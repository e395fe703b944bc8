import { screen, waitFor } from "@testing-library/react-native";

import { createErrorResponse } from "@/testing/fake-api";
import { pressButton } from "@/testing/interactions";
import { renderScreen } from "@/testing/render-screen";

import { ExportListButton } from "./ExportListButton";
import { ExportRecordButton } from "./ExportRecordButton";

const ListScreen = () => <ExportListButton filter={{ risk: "High" }} />;

const createFileResponse = (content) =>
  new Response(content, { headers: { "Content-Type": "application/octet-stream" } });

async function getSharedFile(services) {
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  return services.sharing.shareFile.mock.calls[0][0];
}

test("shares the server's file for the list's filter", async () => {
  const { api, services } = await renderScreen(ListScreen);
  api.on("GET /exports/hazards.csv", ({ query }) => createFileResponse(query.toString()));
  await pressButton("Export list");

  await pressButton(/CSV file/);

  expect(String.fromCharCode(...(await getSharedFile(services)).bytes)).toBe("risk=High");
});

test("names a record after its reference number", async () => {
  const { api, services } = await renderScreen(() => (
    <ExportRecordButton hazard={{ id: "hazard-1", refNo: "H-000123" }} />
  ));
  api.on("GET /exports/hazards/hazard-1.pdf", () => createFileResponse("%PDF"));
  await pressButton("Share record");

  await pressButton(/PDF record/);

  expect(await getSharedFile(services)).toMatchObject({
    fileName: "H-000123.pdf",
    mimeType: "application/pdf",
  });
});

test("offers no record for a hazard that is not sent", async () => {
  await renderScreen(() => <ExportRecordButton hazard={{ id: "hazard-1", refNo: null }} />);

  expect(screen.queryByRole("button", { name: "Share record" })).toBeNull();
});

test("says that exporting needs a connection", async () => {
  const { api } = await renderScreen(ListScreen);
  api.setOffline(true);
  await pressButton("Export list");

  await pressButton(/CSV file/);

  expect(await screen.findByText(/Exporting needs a connection/)).toBeOnTheScreen();
});

test("suggests CSV when the list is too long for a workbook", async () => {
  const { api } = await renderScreen(ListScreen);
  api.on("GET /exports/hazards.xlsx", () => createErrorResponse(422, "export_too_large"));
  await pressButton("Export list");

  await pressButton(/Excel workbook/);

  expect(await screen.findByText(/choose the CSV file/)).toBeOnTheScreen();
});
