import { parseSettings, type Settings } from './settings';

const DEFAULT_SETTINGS = parseSettings({}, 'zh-Hans');

/** Every field differs from its default. */
const CUSTOM_SETTINGS: Settings = {
  sortKey: 'kana',
  sortDir: 'asc',
  voiceId: 'otoya',
  speechRate: 0.5,
  theme: 'dark',
  locale: 'zh-Hant',
  autoPlayOn: true,
  recallKanaOn: false,
  hapticsOn: false,
  dailyReminderOn: true,
  dailyTime: '00:00',
  dailyWordbookId: 'travel',
  intervalOn: true,
  intervalMinutes: 240,
  activeFrom: '22:00',
  activeTo: '02:30',
  intervalWordbookId: 'drama',
};

it('starts with the system theme, the newest words first and no reminders', () => {
  expect(DEFAULT_SETTINGS).toMatchObject({
    theme: 'system',
    sortKey: 'createdAt',
    sortDir: 'desc',
    dailyReminderOn: false,
    intervalOn: false,
  });
});

it('keeps every valid value', () => {
  expect(parseSettings(CUSTOM_SETTINGS, 'zh-Hans')).toEqual(CUSTOM_SETTINGS);
});

it.each([
  ['sortKey', 'length'],
  ['sortDir', 'ASC'],
  ['voiceId', 7],
  ['speechRate', 0.4],
  ['speechRate', 1.6],
  ['speechRate', '1.2'],
  ['theme', 'sepia'],
  ['theme', undefined],
  ['locale', 'en'],
  ['autoPlayOn', 'true'],
  ['recallKanaOn', 0],
  ['hapticsOn', null],
  ['dailyReminderOn', 1],
  ['dailyTime', '24:00'],
  ['dailyTime', '08:00:00'],
  ['dailyWordbookId', {}],
  ['intervalOn', 'yes'],
  ['intervalMinutes', 45],
  ['activeFrom', '9:00'],
  ['activeTo', '21:60'],
  ['intervalWordbookId', []],
])('resets only %s when it is %j', (field, invalidValue) => {
  expect(parseSettings({ ...CUSTOM_SETTINGS, [field]: invalidValue }, 'zh-Hans')).toEqual({
    ...CUSTOM_SETTINGS,
    [field]: DEFAULT_SETTINGS[field],
  });
});

it.each([[undefined], [null], ['dark'], [3], [['dark']]])(
  'uses the defaults when the stored value is %j',
  (storedValue) => {
    expect(parseSettings(storedValue, 'zh-Hans')).toEqual(DEFAULT_SETTINGS);
  },
);

it('drops a field that it does not know', () => {
  expect(parseSettings({ fontSize: 20 }, 'zh-Hans')).toEqual(DEFAULT_SETTINGS);
});
