import { API_URL } from "./addresses";

export interface SiteUser {
  id: string;
  name: string;
  email: string;
  accessToken: string;
}

interface RequestOptions {
  user?: SiteUser;
  method?: string;
  body?: object;
}

/** Sends a GET, or a POST when there is a body, and throws unless the status is 2xx. */
export async function requestApi<Result>(
  path: string,
  { user, body, method = body ? "POST" : "GET" }: RequestOptions = {},
): Promise<Result> {
  const headers = new Headers(user ? { Authorization: `Bearer ${user.accessToken}` } : {});
  const isMultipart = body instanceof FormData;
  if (!isMultipart) headers.set("Content-Type", "application/json");
  const response = await fetch(API_URL + path, {
    method,
    headers,
    body: isMultipart ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as Result;
}

export function listEmails(address: string) {
  return requestApi<{ to: string; subject: string; body: string }[]>(
    `/dev/emails?to=${encodeURIComponent(address)}`,
  );
}

export async function listPushes(user: SiteUser) {
  const pushes =
    await requestApi<{ userId: string; title: string; body: string; hazardId: string }[]>(
      "/dev/pushes",
    );
  return pushes.filter((push) => push.userId === user.id);
}

export async function runSlaJob(): Promise<void> {
  await requestApi("/dev/sla-job", { method: "POST" });
}

export async function getSignInCode(address: string): Promise<string> {
  const [email] = await listEmails(address);
  const code = email?.body.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`The newest email to ${address} holds no sign-in code`);
  return code;
}
