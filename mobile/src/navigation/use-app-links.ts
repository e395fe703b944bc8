import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Linking } from "react-native";

import { parseAppLink } from "@/lib/app-links";
import { useLinkStore } from "@/lib/state/link-store";

function storeLink(url: string | null): void {
  const pendingLink = url ? parseAppLink(url) : null;
  if (pendingLink) {
    useLinkStore.setState({ pendingLink });
  }
}

/** Call it once, above the session, so that the launch link is read only once. */
export function useLinkListener(): void {
  useEffect(() => {
    void Linking.getInitialURL().then(storeLink);
    const subscription = Linking.addEventListener("url", ({ url }) => storeLink(url));
    return () => subscription.remove();
  }, []);
}

/** Pushes the linked screen, so that a form the user has open is kept beneath it. */
export function useOpenPendingLink(): void {
  const navigation = useNavigation();
  const pendingLink = useLinkStore((state) => state.pendingLink);

  useEffect(() => {
    if (pendingLink) {
      useLinkStore.setState({ pendingLink: null });
      navigation.dispatch(StackActions.push(pendingLink.name, pendingLink.params));
    }
  }, [navigation, pendingLink]);
}
