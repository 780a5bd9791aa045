import { screen } from '@testing-library/react-native';

import { insertWords, TEST_TIME } from '../../../testing/factories';
import {
  createTestDevice,
  findDialog,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../../testing/render';
import { listHeadwords } from '../../../testing/word-list';
import { saveEntitlement } from '../../services/purchase/entitlement-storage';
import { loadSettings } from '../../services/settings/settings-storage';
import { DARK_COLORS } from '../../theme/colors';

async function openSettings(options = {}) {
  const device = await createTestDevice(options);
  await renderWithProviders(device, 'Settings');
  return device;
}

describe('theme', () => {
  it('applies to the system background at once', async () => {
    const { services } = await openSettings();

    await pressControl('radio', '深色');

    expect(services.system.backgroundColor).toBe(DARK_COLORS.background);
    expect(screen.getByText('主题')).toHaveStyle({ color: DARK_COLORS.foreground });
  });

  it('is restored before the splash screen hides', async () => {
    const device = await openSettings();
    const { system } = device.services;
    await pressControl('radio', '深色');
    jest.spyOn(system, 'hideSplashScreen').mockImplementation(() => system.backgroundColor);

    await renderWithProviders(device, 'Settings');

    expect(system.hideSplashScreen).toHaveNthReturnedWith(1, DARK_COLORS.background);
  });
});

describe('language', () => {
  it('follows the device on the first launch', async () => {
    const device = await createTestDevice();
    device.services.system.languageTags = ['zh-Hant-TW'];

    await renderWithProviders(device, 'Settings');

    expect(screen.getByText('介面語言')).toBeOnTheScreen();
  });

  it('changes the screen and the tabs at once', async () => {
    await openSettings();

    await pressControl('radio', '繁體');

    expect(screen.getByText('預設排序')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: '單字本' })).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const device = await openSettings();
    await pressControl('radio', '繁體');

    await renderWithProviders(device, 'Settings');

    expect(screen.getByRole('radio', { name: '繁體' })).toBeChecked();
  });
});

describe('default sort', () => {
  async function chooseKanaSort() {
    const device = await createTestDevice();
    await insertWords(device.library);
    await renderWithProviders(device);
    await pressControl('tab', '设置');
    await pressButton('默认排序');
    await pressControl('radio', '五十音');
    await pressButton('完成');
    return device;
  }

  it('reorders the word list at once', async () => {
    await chooseKanaSort();

    await pressControl('tab', '单词');

    expect(listHeadwords()).toEqual(['泳ぐ', 'コンビニ', '静か', '食べる', '図書館']);
  });

  it('survives a restart', async () => {
    await renderWithProviders(await chooseKanaSort(), 'Settings');

    expect(screen.getByText('五十音 · 升序')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  it.each([
    ['自动发音', { autoPlayOn: true }],
    ['卡片正面显示假名', { recallKanaOn: false }],
    ['触感反馈', { hapticsOn: false }],
  ])('stores the switch %s', async (switchName, expectedSettings) => {
    const { services } = await openSettings();

    await pressControl('switch', switchName);

    expect(await loadSettings(services.keyValueStorage, [])).toMatchObject(expectedSettings);
  });

  it('reports a setting that could not be stored', async () => {
    const { services } = await openSettings();
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));

    await pressControl('switch', '触感反馈');

    expect(screen.getByText(/没能保存/)).toBeOnTheScreen();
  });

  it.each([
    ['发音', 'Otoya · 0.8×', { settings: { voiceId: 'otoya', speechRate: 0.8 } }],
    ['发音', '未安装日语语音', { scenarios: ['noJapaneseVoice'] }],
    ['在线备份', '需要完整版', {}],
  ])('gives %s the value %s', async (name, text, options) => {
    await openSettings(options);

    expect(screen.getByRole('button', { name })).toHaveAccessibilityValue({ text });
  });

  it('shows that the full version is owned', async () => {
    const device = await createTestDevice();
    await saveEntitlement(device.services.keyValueStorage, {
      fullVersion: true,
      verifiedAt: TEST_TIME,
    });

    await renderWithProviders(device, 'Settings');

    expect(screen.getByText('已解锁完整版')).toBeOnTheScreen();
  });

  it('has no watch row on a platform without a watch app', async () => {
    const device = await createTestDevice();
    device.services.watch = null;

    await renderWithProviders(device, 'Settings');

    expect(screen.queryByRole('button', { name: 'Apple Watch' })).toBeNull();
  });
});

describe('feedback', () => {
  it('opens the composer with the recipient, the subject and both versions', async () => {
    const { config, mail } = (await openSettings()).services;

    await pressButton('意见反馈');

    expect(mail.drafts).toEqual([
      {
        recipient: config.feedbackEmail,
        subject: '若叶单词本意见反馈',
        body: expect.stringContaining(`应用版本：${config.appVersion}\n系统版本：TestOS 1.0`),
      },
    ]);
  });

  it('opens no second composer while the first is open', async () => {
    const { mail } = (await openSettings()).services;
    jest.spyOn(mail, 'composeMail').mockReturnValue(new Promise(() => {}));

    await pressButton('意见反馈');
    await pressButton('意见反馈');

    expect(mail.composeMail).toHaveBeenCalledTimes(1);
  });

  it('copies the address when there is no mail account', async () => {
    const { config, clipboard } = (await openSettings({ scenarios: ['noMailAccount'] })).services;

    await pressButton('意见反馈');
    await pressButton('复制地址');

    expect(clipboard.copiedTexts).toEqual([config.feedbackEmail]);
  });

  it('shows the address when the composer fails', async () => {
    const { config, mail } = (await openSettings()).services;
    jest.spyOn(mail, 'composeMail').mockRejectedValue(new Error('no view controller'));

    await pressButton('意见反馈');

    expect(
      (await findDialog()).getByText(config.feedbackEmail, { exact: false }),
    ).toBeOnTheScreen();
  });
});
