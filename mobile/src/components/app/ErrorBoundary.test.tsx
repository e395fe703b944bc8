import { fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Text } from "react-native";

import { i18n } from "@/lib/i18n";

import { ErrorBoundary } from "./ErrorBoundary";

const error = new Error("render failed");
const crashReporter = { setUserId: jest.fn(), captureError: jest.fn() };
let shouldThrow;

function Content() {
  if (shouldThrow) {
    throw error;
  }
  return <Text>Content</Text>;
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  shouldThrow = true;
  render(
    <I18nextProvider i18n={i18n}>
      <ErrorBoundary crashReporter={crashReporter}>
        <Content />
      </ErrorBoundary>
    </I18nextProvider>,
  );
});

test("reports a render error", () => {
  expect(crashReporter.captureError).toHaveBeenCalledWith(error, "render");
});

test("Back to start mounts the content again", () => {
  shouldThrow = false;

  fireEvent.press(screen.getByRole("button", { name: "Back to start" }));

  expect(screen.getByText("Content")).toBeOnTheScreen();
});
