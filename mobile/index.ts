import { createNativeServices } from "@/platform/native";
import { registerApp } from "@/register-app";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be set to the server's origin when the app is built");
}

registerApp({
  services: createNativeServices({
    apiUrl: new URL(apiUrl).origin,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  }),
});
