import { resolveLanguage } from "./languages";

test.each([
  ["hi", ["en"], "hi"],
  ["system", ["fr", "es", "en"], "es"],
  ["system", ["fr", null], "en"],
])("preference %s on a phone set to %j resolves to %s", (preference, codes, expectedLanguage) => {
  expect(resolveLanguage(preference, codes)).toBe(expectedLanguage);
});

test("chooses plural forms on an engine without Intl.PluralRules", () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    const { i18n } = jest.requireActual("./index");

    // Hindi uses the singular for 0, unlike i18next's fallback rule.
    expect(i18n.t("profile:signOut.unsentTitle", { lng: "hi", count: 0 })).toMatch(/गई है$/);
  } finally {
    Intl.PluralRules = PluralRules;
  }
});
