export const CONTENT_LICENSE = {
  name: 'CC BY-SA 4.0',
  url: 'https://creativecommons.org/licenses/by-sa/4.0/',
};

export const CONTENT_SOURCE_URLS = {
  jlpt: 'https://github.com/stephenmk/yomitan-jlpt-vocab',
  wiktionary: 'https://zh.wiktionary.org/',
};

type CreditRow = [
  name: string,
  packageName: string,
  copyrightHolder: string,
  license: string,
  githubRepository: string,
];

// prettier-ignore
const CREDIT_ROWS: CreditRow[] = [
  ['Klee One', '@expo-google-fonts/klee-one', 'The Klee Project Authors', 'OFL-1.1', 'fontworks-fonts/Klee'],
  ['React Native', 'react-native', 'Meta Platforms, Inc.', 'MIT', 'react/react-native'],
  ['Expo', 'expo', '650 Industries, Inc.', 'MIT', 'expo/expo'],
  ['Ionicons', '@expo/vector-icons', 'Ionic', 'MIT', 'ionic-team/ionicons'],
  ['WanaKana', 'wanakana', 'WaniKani Community', 'MIT', 'WaniKani/WanaKana'],
  ['opencc-js', 'opencc-js', 'The nk2028 Project', 'MIT, Apache-2.0', 'nk2028/opencc-js'],
  ['ts-fsrs', 'ts-fsrs', 'Open Spaced Repetition', 'MIT', 'open-spaced-repetition/ts-fsrs'],
  ['React Navigation', '@react-navigation/native', 'React Navigation Contributors', 'MIT', 'react-navigation/react-navigation'],
  ['Reanimated', 'react-native-reanimated', 'Software Mansion', 'MIT', 'software-mansion/react-native-reanimated'],
  ['FlashList', '@shopify/flash-list', 'Shopify Inc.', 'MIT', 'Shopify/flash-list'],
  ['NativeWind', 'nativewind', 'Mark Lawlor', 'MIT', 'nativewind/nativewind'],
  ['cva', 'class-variance-authority', 'Joe Bell', 'Apache-2.0', 'joe-bell/cva'],
  ['TanStack Query', '@tanstack/react-query', 'Tanner Linsley', 'MIT', 'TanStack/query'],
  ['Kysely', 'kysely', 'Sami Koskimäki', 'MIT', 'kysely-org/kysely'],
  ['Zustand', 'zustand', 'Paul Henschel', 'MIT', 'pmndrs/zustand'],
  ['Zod', 'zod', 'Colin McDonnell', 'MIT', 'colinhacks/zod'],
  ['i18next', 'i18next', 'i18next', 'MIT', 'i18next/i18next'],
  ['Papa Parse', 'papaparse', 'Matthew Holt', 'MIT', 'mholt/PapaParse'],
];

/** The font and the main libraries. `license` lists SPDX identifiers. */
export const SOFTWARE_CREDITS = CREDIT_ROWS.map(
  ([name, packageName, copyrightHolder, license, githubRepository]) => ({
    name,
    packageName,
    copyrightHolder,
    license,
    url: `https://github.com/${githubRepository}`,
  }),
);
