import { render, screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createMemoryRealtime } from "@lotwright/dev/testing/memory-realtime";
import { createMemoryStorage } from "@lotwright/dev/testing/memory-storage";
import { App } from "@/app/app";
import { createTransport } from "@/lib/api/transport";
import { createId } from "@/lib/create-id";
import { readSecret } from "@/lib/session/secret-storage";
import { useSessionStore } from "@/lib/session/workspace";
import { createDeviceAdapters } from "@/lib/sync/adapters/device-adapters";
import { createTabChannel } from "@/lib/sync/adapters/tab-channel";

import { BASE_RECORDS, buildRecord } from "./fixtures";

afterEach(() => useSessionStore.getState().workspace?.stop());

/** Starts the whole app offline at `path`. A `role` of null means signed out. */
export async function renderApp(
  path,
  { role = "admin", records = [], linkPrefix = "lotwright://" } = {},
) {
  const memberRecord = buildRecord("member", {
    id: "member-1",
    name: "Ada",
    email: "ada@example.com",
    status: "active",
    role,
  });
  const session = {
    token: "token",
    signingKey: { id: "key", secret: "secret" },
    member: memberRecord.row,
  };
  const storage = createMemoryStorage();
  for (const scope of ["company", "auction-1"]) {
    await storage.rowStorage.saveRecords(
      [...records, ...BASE_RECORDS, memberRecord],
      { scope, cursor: "1" },
    );
  }

  readSecret.mockResolvedValue(role && JSON.stringify(session));
  Linking.getInitialURL.mockReturnValue(`${linkPrefix}${path}`);
  createDeviceAdapters.mockImplementation(async (_session, onNotice) => ({
    ...storage,
    transport: createTransport(
      process.env.EXPO_PUBLIC_API_URL,
      session.token,
      () => Promise.reject(new TypeError("Offline")),
    ),
    realtime: createMemoryRealtime(),
    tabs: createTabChannel(),
    createId,
    onNotice,
  }));
  useSessionStore.setState({ status: "restoring" });
  render(<App />);
  // The sync engine updates screens in the background, outside any act() scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

export async function pressButton(name) {
  await userEvent.press(
    await screen.findByRole("button", { name, disabled: false }),
  );
}
