import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { NO_READ_MARKS, type ReadMarks } from "@/lib/notifications/read-marks";

interface NotificationState {
  readMarksByUserId: Record<string, ReadMarks>;
  isPushHintDismissed: boolean;
}

export const useNotificationStore = create<NotificationState>()(
  persist((): NotificationState => ({ readMarksByUserId: {}, isPushHintDismissed: false }), {
    name: "notification-state",
    storage: createJSONStorage(() => AsyncStorage),
    partialize: (state) => ({
      ...state,
      readMarksByUserId: Object.fromEntries(
        Object.entries(state.readMarksByUserId).filter(([, marks]) => !marks.isSent),
      ),
    }),
  }),
);

export function getReadMarks(userId: string, state = useNotificationStore.getState()): ReadMarks {
  return state.readMarksByUserId[userId] ?? NO_READ_MARKS;
}

export function setReadMarks(userId: string, marks: ReadMarks): void {
  useNotificationStore.setState((state) => ({
    readMarksByUserId: { ...state.readMarksByUserId, [userId]: marks },
  }));
}

export function dismissPushHint(): void {
  useNotificationStore.setState({ isPushHintDismissed: true });
}
