import { DefaultTheme, type Theme } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

import { colors } from "@/theme";

export const stackScreenOptions: NativeStackNavigationOptions = { headerShown: false };

// Not `presentation: "modal"`: on iOS a native modal would cover sheets and the confirm dialog.
export const slideUpScreenOptions: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary700,
    background: colors.background,
    card: colors.background,
    text: colors.textPrimary,
    border: colors.divider,
    notification: colors.dangerSolid,
  },
};
