import { createContext, useContext } from "react";

import type { PlatformServices } from "@/platform/services";

export const ServicesContext = createContext<PlatformServices | null>(null);

export function useServices(): PlatformServices {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error("useServices must be called inside a ServicesContext provider");
  }
  return services;
}
