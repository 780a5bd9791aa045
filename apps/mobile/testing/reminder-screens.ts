import { act } from '@testing-library/react-native';

import {
  createTestDevice,
  findSheet,
  flushUpdates,
  pressButton,
  typeText,
  waitForTabTransition,
} from './render';
import { seedWordbooks } from './wordbooks';

/** A device with the words and wordbooks of `seedWordbooks`. */
export async function createReminderDevice({ permission, ...options } = {}) {
  const device = await createTestDevice(options);
  const { notifications } = device.services;
  Object.assign(notifications.permission, permission);
  return { ...device, notifications, ...(await seedWordbooks(device.library)) };
}

export async function pickTime(rowLabel, time) {
  const [hour, minute] = time.split(':');
  await pressButton(rowLabel);
  await typeText('时', hour);
  await typeText('分', minute);
  await pressButton('完成', await findSheet());
}

export async function enterForeground({ services }) {
  await act(async () => services.system.enterForeground());
  await flushUpdates();
}

export async function tapNotification({ services }, data) {
  await act(async () => services.notifications.tapNotification(data));
  await waitForTabTransition();
  await flushUpdates();
}
