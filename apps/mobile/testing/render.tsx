import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { createFakeServices } from '@wakaba/dev/fakes/fake-services';
import { createNodeSqlConnection } from '@wakaba/dev/node/sql-connection';
import type { Scenario } from '@wakaba/dev/scenarios';
import { randomUUID } from 'node:crypto';

import { App } from '../src/App';
import { openDatabase } from '../src/database/open-database';
import { parseSettings, type Settings } from '../src/models/settings/settings';
import { saveSettings } from '../src/services/settings/settings-storage';
import { TEST_TIME } from './factories';
import { resetStores } from './zustand-mock';

/** The tab navigator updates its state 32 ms after a tab appears. */
const TAB_TRANSITION_MS = 50;
const TAB_NAMES = ['WordList', 'Wordbooks', 'PracticeSetup', 'Statistics', 'Settings'];

// The five-minute cache timers of TanStack Query must not keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref?.(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});

/**
 * better-sqlite3 creates its rows outside Jest's VM context. TanStack Query keeps the identity of
 * unchanged rows only when they are plain objects of this context, as those of expo-sqlite are.
 */
function createTestConnection() {
  const connection = createNodeSqlConnection();
  return {
    ...connection,
    readRows: async (statement, parameters) =>
      Array.from(await connection.readRows(statement, parameters), (row) => ({ ...row })),
  };
}

/** A phone with fake services and an empty in-memory database. Seed it through `library`. */
export async function createTestDevice({
  scenarios = [],
  settings,
}: { scenarios?: Scenario[]; settings?: Partial<Settings> } = {}) {
  const connection = createTestConnection();
  const services = {
    ...createFakeServices(new Set(scenarios), TEST_TIME),
    generateId: randomUUID,
    openSqlConnection: async () => connection,
  };
  if (settings) await saveSettings(services.keyValueStorage, parseSettings(settings, 'zh-Hans'));
  const library = {
    database: await openDatabase(connection),
    clock: services.clock,
    generateId: randomUUID,
  };
  return { services, library, connection };
}

/** Launches the whole app on `device`, at `routeName`. A second call restarts it. */
export async function renderWithProviders(device, routeName = 'WordList', params = undefined) {
  device.app?.unmount();
  resetStores();
  const route = { name: routeName, params };
  const routes = TAB_NAMES.includes(routeName)
    ? [{ name: 'Tabs', state: { routes: [route] } }]
    : [{ name: 'Tabs' }, route];
  device.app = render(<App services={device.services} initialNavigationState={{ routes }} />);
  await screen.findAllByRole('button');
  await advanceTime(TAB_TRANSITION_MS);
  await flushUpdates();
}

function advanceTime(delayMs) {
  return act(() => new Promise((resolve) => setTimeout(resolve, delayMs)));
}

export function waitForTabTransition() {
  return advanceTime(TAB_TRANSITION_MS);
}

/** Lets pending queries, mutations and the renders that follow them finish. */
export async function flushUpdates() {
  for (let round = 0; round < 3; round += 1) {
    await advanceTime(0);
  }
}

/** Presses the enabled control with `role` and `name` inside `container`, once it appears. */
export async function pressControl(role, name, container = screen) {
  fireEvent.press(await container.findByRole(role, { name, disabled: false }));
  await flushUpdates();
  if (role === 'tab') await waitForTabTransition();
}

export function pressButton(name, container = screen) {
  return pressControl('button', name, container);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Returns queries limited to the open dialog. */
export async function findDialog() {
  return within(await screen.findByTestId('dialog'));
}

/** Returns queries limited to the open sheet. */
export async function findSheet() {
  return within(await screen.findByTestId('sheet'));
}
