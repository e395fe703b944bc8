import { appendPhrase, removePhrase } from "./phrases";

test.each([
  ["", "Exit is blocked."],
  ["By door 3", "By door 3. Exit is blocked."],
  ["Urgent! ", "Urgent! Exit is blocked."],
])("appendPhrase adds a sentence to %j", (description, expected) => {
  expect(appendPhrase(description, "Exit is blocked.")).toBe(expected);
});

test.each(["Exit is blocked. By door 3.", "By door 3. Exit is blocked."])(
  "removePhrase keeps the user's own text in %j",
  (description) => {
    expect(removePhrase(description, "Exit is blocked.")).toBe("By door 3.");
  },
);
