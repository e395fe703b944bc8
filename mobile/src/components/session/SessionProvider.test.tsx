import { act, render, screen } from "@testing-library/react-native";
import { AppState, Text } from "react-native";

import { queryKeys } from "@/hooks/query-keys";
import { useAuth } from "@/hooks/use-auth";
import { useCachedQuery } from "@/hooks/use-cached-query";
import { useHazardList } from "@/hooks/use-hazard-list";
import { ServicesContext } from "@/hooks/use-services";
import { getSessionManager } from "@/lib/auth/shared-session-manager";
import { buildAssignee, buildHazard } from "@/testing/factories";
import { prepareDevice } from "@/testing/prepare-device";

import { SessionProvider } from "./SessionProvider";

function SignedInOnly({ children }) {
  return useAuth().status === "signedIn" ? children : null;
}

function HazardCount() {
  const { data } = useHazardList({});
  return data ? <Text>{data.length} hazards</Text> : null;
}

function Figure({ queryFn }) {
  const { data, isOffline } = useCachedQuery({ queryKey: queryKeys.dashboard({}), queryFn });
  return <Text>{`${data} ${isOffline ? "offline" : "online"}`}</Text>;
}

function renderSession(services, children) {
  return render(
    <ServicesContext value={services}>
      <SessionProvider>
        <SignedInOnly>{children}</SignedInOnly>
      </SessionProvider>
    </ServicesContext>,
  );
}

test("returning to the foreground syncs and updates an open list", async () => {
  const addEventListener = jest.spyOn(AppState, "addEventListener");
  const { api, services } = await prepareDevice({});
  renderSession(services, <HazardCount />);
  await screen.findByText("0 hazards");
  await act(() => getSessionManager(services).store.getState().session.engine.sync());
  api.putHazard(buildHazard());

  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener("active")));

  expect(await screen.findByText("1 hazards")).toBeOnTheScreen();
});

test("the next user's list shows nothing from the query cache", async () => {
  const { api, services } = await prepareDevice({ hazards: [buildHazard()] });
  renderSession(services, <HazardCount />);
  await screen.findByText("1 hazards");
  const manager = getSessionManager(services);
  api.setOffline(true);

  await act(manager.signOut);
  await act(() =>
    manager.startSession({ accessToken: "a", refreshToken: "r", user: buildAssignee() }),
  );

  expect(await screen.findByText("0 hazards")).toBeOnTheScreen();
});

test("a cached query shows its stored copy when the fetch fails", async () => {
  const { services } = await prepareDevice({});
  const { unmount } = renderSession(services, <Figure queryFn={async () => 7} />);
  await screen.findByText("7 online");
  unmount();

  renderSession(services, <Figure queryFn={() => Promise.reject(new Error("Offline"))} />);

  expect(await screen.findByText("7 offline")).toBeOnTheScreen();
});
