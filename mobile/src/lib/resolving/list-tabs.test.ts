import { buildAssignee, buildReviewer, buildUser } from "@/testing/factories";

import { getDefaultTab, getListTabs } from "./list-tabs";

const CASES = [
  { role: "reporter", user: buildUser(), tabs: ["mine"], defaultTab: "mine" },
  { role: "assignee", user: buildAssignee(), tabs: ["mine", "tasks", "all"], defaultTab: "tasks" },
  {
    role: "ehs",
    user: buildReviewer(),
    tabs: ["mine", "review", "escalations", "all"],
    defaultTab: "review",
  },
  {
    role: "hod",
    user: buildUser({ roles: ["hod"] }),
    tabs: ["mine", "escalations", "all"],
    defaultTab: "escalations",
  },
];

test.each(CASES)("$role has the tabs $tabs", ({ user, tabs }) => {
  expect(getListTabs(user)).toEqual(tabs);
});

test.each(CASES)("$role starts on $defaultTab", ({ user, defaultTab }) => {
  expect(getDefaultTab(user)).toBe(defaultTab);
});
