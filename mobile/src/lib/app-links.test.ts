import { parseAppLink } from "./app-links";

test.each([
  "cordon://z/Ab-c_1",
  "https://cordon.example.com/z/Ab-c_1",
  "https://cordon.example.com/z/Ab-c_1/?from=label",
])("%s opens New Report", (url) => {
  expect(parseAppLink(url)).toEqual({ name: "NewReport", params: { qrToken: "Ab-c_1" } });
});

test("a hazard link opens Hazard Detail", () => {
  expect(parseAppLink("cordon://h/5f0c")).toEqual({
    name: "HazardDetail",
    params: { hazardId: "5f0c" },
  });
});

test.each([
  "",
  "cordon://",
  "cordon://z/",
  "cordon://admin/1",
  "https://cordon.example.com/h/../me",
  `cordon://z/${"a".repeat(129)}`,
])("ignores %j", (url) => {
  expect(parseAppLink(url)).toBeNull();
});
