/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'WakabaWatch',
  displayName: '若叶单词本',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/images/icon.png',
  images: { logo: '../../assets/images/splash-icon.png' },
  // Tokens of DARK_COLORS in src/theme/colors.ts. The last six are the wordbook colours.
  colors: {
    $accent: '#7EC5C8',
    surface: '#16242B',
    muted: '#9FB2BC',
    'primary-subtle': '#1B3A3F',
    star: '#FBBF24',
    teal: '#7EC5C8',
    blue: '#60A5FA',
    amber: '#FBBF24',
    violet: '#A78BFA',
    rose: '#FB7185',
    green: '#4ADE80',
  },
};
