export type AppLink =
  | { name: "NewReport"; params: { qrToken: string } }
  | { name: "HazardDetail"; params: { hazardId: string } };

const APP_LINK_PATTERN = /^(?:cordon:\/\/|https?:\/\/[^/]+\/)([zh])\/([\w-]{1,128})\/?(?:[?#].*)?$/;

/** Returns the route of a zone link (/z/<qrToken>) or a hazard link (/h/<id>), otherwise null. */
export function parseAppLink(url: string): AppLink | null {
  const [, kind, value] = APP_LINK_PATTERN.exec(url) ?? [];
  if (value === undefined) {
    return null;
  }
  return kind === "z"
    ? { name: "NewReport", params: { qrToken: value } }
    : { name: "HazardDetail", params: { hazardId: value } };
}
