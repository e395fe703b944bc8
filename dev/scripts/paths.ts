import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, "backend");
export const DEV_MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/mobile");
export const DEV_MANAGE_SCRIPT = path.join(ROOT_DIRECTORY, "dev/backend/manage.py");
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, ".cache");
