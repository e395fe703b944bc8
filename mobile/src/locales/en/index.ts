import admin from "./admin.json";
import auth from "./auth.json";
import common from "./common.json";
import dashboard from "./dashboard.json";
import exportsNamespace from "./exports.json";
import hazards from "./hazards.json";
import notifications from "./notifications.json";
import profile from "./profile.json";
import report from "./report.json";
import sync from "./sync.json";

export const en = {
  admin,
  auth,
  common,
  dashboard,
  exports: exportsNamespace,
  hazards,
  notifications,
  profile,
  report,
  sync,
};
