import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App, type AppProps } from "@/App";
import { runBackgroundSync } from "@/lib/sync/background-sync";

/** Call it at the top level of the entry module, which also runs on a background launch. */
export function registerApp(props: AppProps): void {
  void preventAutoHideAsync();
  props.services.backgroundTask.defineTask(() => runBackgroundSync(props.services));
  registerRootComponent(() => <App {...props} />);
}
