import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "@/testing/render-screen";

import { ExpandableText } from "./ExpandableText";

const LONG_TEXT = "The pipe is dripping. ".repeat(30).trim();

test("a long text is truncated", async () => {
  await renderScreen(() => <ExpandableText text={LONG_TEXT} />);

  expect(screen.getByText(LONG_TEXT)).toHaveProp("numberOfLines", 4);
});

test("Show more expands a long text", async () => {
  await renderScreen(() => <ExpandableText text={LONG_TEXT} />);

  fireEvent.press(screen.getByRole("button", { name: "Show more" }));

  expect(screen.getByText(LONG_TEXT).props.numberOfLines).toBeUndefined();
});

test("a short text has no Show more", async () => {
  await renderScreen(() => <ExpandableText text="The pipe is dripping." />);

  expect(screen.getByText("The pipe is dripping.")).toBeOnTheScreen();
  expect(screen.queryByRole("button")).toBeNull();
});
