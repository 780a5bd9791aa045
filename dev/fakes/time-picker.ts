import type { TimePicker } from '@wakaba/mobile/src/platform/time-picker';

import { FakeTimeWheel } from './FakeTimeWheel';

export function createFakeTimePicker(): TimePicker {
  return { presentation: 'inline', TimeWheel: FakeTimeWheel };
}
