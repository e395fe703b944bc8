import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createErrorResponse } from "@/testing/fake-api";
import { renderScreen } from "@/testing/render-screen";

import { VerifyCodeScreen } from "./VerifyCodeScreen";

const EMAIL = "ana@cordon.test";

const renderVerifyCode = (arrange?) =>
  renderScreen(VerifyCodeScreen, { signedIn: false, params: { email: EMAIL }, arrange });

const enterCode = (code) => fireEvent.changeText(screen.getByLabelText("Code"), code);

const getRequestBodies = (api, path) =>
  api.requests.filter((request) => request.path === path).map((request) => request.body);

afterEach(() => jest.useRealTimers());

test("submits a pasted code without its space", async () => {
  const { api } = await renderVerifyCode();

  enterCode("123 456");

  await waitFor(() =>
    expect(getRequestBodies(api, "/auth/verify-code")).toEqual([{ email: EMAIL, code: "123456" }]),
  );
});

test("keeps Sign in disabled until the sixth digit", async () => {
  await renderVerifyCode();

  enterCode("12345");

  expect(screen.getByRole("button", { name: "Sign in" })).toBeDisabled();
});

test("clears a wrong code and says so", async () => {
  await renderVerifyCode(({ api }) =>
    api.on("POST /auth/verify-code", () => createErrorResponse(401, "invalid_code")),
  );

  enterCode("111111");

  expect(await screen.findByText("That code is wrong or has expired.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Code")).toHaveDisplayValue("");
});

test("keeps the code when the server is unreachable", async () => {
  await renderVerifyCode(({ api }) => api.setOffline(true));

  enterCode("123456");

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Code")).toHaveDisplayValue("123456");
});

test("requests a new code after the cooldown", async () => {
  jest.useFakeTimers();
  const { api } = await renderVerifyCode();
  await act(() => jest.advanceTimersByTimeAsync(31_000));

  fireEvent.press(screen.getByRole("button", { name: "Send a new code" }));

  await waitFor(() =>
    expect(getRequestBodies(api, "/auth/request-code")).toEqual([{ email: EMAIL }]),
  );
});
