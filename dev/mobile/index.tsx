import Constants from "expo-constants";
import { Platform } from "react-native";

import { createNativeServices } from "@/platform/native";
import type { PlatformServices } from "@/platform/services";
import { registerApp } from "@/register-app";

import { createBrowserServices } from "./browser/create-browser-services";
import { prepareBrowser } from "./browser/prepare-browser";
import { TestLoginPicker } from "./TestLoginPicker";

const DEV_API_PORT = 8000;

function getApiUrl(previewHost: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${previewHost}:${DEV_API_PORT}`;
}

// Requires are inlined, so each platform evaluates only the modules of its own branch.
function createServices(): PlatformServices {
  if (Platform.OS === "web") {
    prepareBrowser();
    return createBrowserServices(getApiUrl(location.hostname));
  }
  const previewHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
  return createNativeServices({ apiUrl: getApiUrl(previewHost) });
}

registerApp({ services: createServices(), signInFooter: <TestLoginPicker /> });
