import { createFakeKeyValueStorage } from '@wakaba/dev/fakes/key-value-storage';

import { parseSettings } from '../../models/settings/settings';
import { loadSettings, saveSettings } from './settings-storage';

it('loads the settings that were saved', async () => {
  const storage = createFakeKeyValueStorage();
  const settings = parseSettings({ theme: 'dark', speechRate: 0.8 }, 'zh-Hans');

  await saveSettings(storage, settings);

  expect(await loadSettings(storage, ['zh-CN'])).toEqual(settings);
});

it('takes the language of the device on the first launch', async () => {
  expect(await loadSettings(createFakeKeyValueStorage(), ['zh-HK'])).toMatchObject({
    locale: 'zh-Hant',
  });
});

it('prefers the saved language to that of the device', async () => {
  const storage = createFakeKeyValueStorage();

  await saveSettings(storage, parseSettings({}, 'zh-Hans'));

  expect(await loadSettings(storage, ['zh-TW'])).toMatchObject({ locale: 'zh-Hans' });
});

it('uses the defaults when the stored text is truncated', async () => {
  const storage = { ...createFakeKeyValueStorage(), getItem: async () => '{"theme":"da' };

  expect(await loadSettings(storage, ['zh-TW'])).toEqual(parseSettings({}, 'zh-Hant'));
});
