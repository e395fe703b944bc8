import { toast } from "burnt";

export function showToast(title: string, preset: "done" | "error" = "done"): void {
  toast({ title, preset, duration: 3, haptic: preset === "done" ? "success" : "error" });
}
