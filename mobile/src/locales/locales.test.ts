import { en } from "./en";
import { es } from "./es";
import { hi } from "./hi";

function flattenMessages(node, prefix = "") {
  if (typeof node === "string") {
    return [[prefix, node]];
  }
  return Object.entries(node).flatMap(([key, child]) =>
    flattenMessages(child, prefix ? `${prefix}.${key}` : key),
  );
}

function getPlaceholders(message) {
  return [...new Set(message.match(/{{.*?}}/g))].sort().join(" ");
}

const englishMessages = new Map(flattenMessages(en));

describe.each([
  ["es", es],
  ["hi", hi],
])("%s", (_language, resources) => {
  const messages = new Map(flattenMessages(resources));

  test("translates every English key", () => {
    expect([...englishMessages.keys()].filter((key) => !messages.get(key))).toEqual([]);
  });

  test("has no key that English lacks", () => {
    expect([...messages.keys()].filter((key) => !englishMessages.has(key))).toEqual([]);
  });

  test("uses the placeholders of the English message", () => {
    const mismatchedKeys = [...messages]
      .filter(
        ([key, message]) =>
          getPlaceholders(message) !== getPlaceholders(englishMessages.get(key) ?? message),
      )
      .map(([key]) => key);

    expect(mismatchedKeys).toEqual([]);
  });
});

test("every singular form has a plural form", () => {
  const singularKeys = [...englishMessages.keys()].filter((key) => key.endsWith("_one"));

  expect(
    singularKeys.filter((key) => !englishMessages.has(key.replace(/_one$/, "_other"))),
  ).toEqual([]);
});
