/** Each key is also a Tailwind colour: `bg-surface`, `text-muted`. */
export const LIGHT_COLORS = {
  background: '#F4F8F9',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  foreground: '#0F172A',
  muted: '#5B6B80',
  primary: '#1F7A80',
  'primary-foreground': '#FFFFFF',
  'primary-border': '#145559',
  'primary-subtle': '#E3F3F3',
  'primary-subtle-foreground': '#17696E',
  /** The lighter teal of chart bars and of text on a toast. */
  'primary-light': '#85C3C3',
  success: '#15803D',
  'success-subtle': '#DCFCE7',
  danger: '#B91C1C',
  'danger-border': '#7F1D1D',
  'danger-subtle': '#FEE2E2',
  'warning-subtle': '#FEF3C7',
  star: '#F59E0B',
  /** Empty stars and the track of a switch that is off. */
  inactive: '#CBD5E1',
  /** Text, icons and button fills on the header gradient. */
  'header-foreground': '#FFFFFF',
  'header-control': '#FFFFFF2E',
  /** Button fills and the progress track on the practice gradient. */
  'practice-control': '#FFFFFF80',
  toast: '#0F172A',
  backdrop: '#0B171C99',
  teal: '#1F7A80',
  blue: '#2563EB',
  amber: '#B45309',
  violet: '#7C3AED',
  rose: '#E11D48',
  green: '#15803D',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Accent = Extract<ColorToken, 'teal' | 'blue' | 'amber' | 'violet' | 'rose' | 'green'>;

export const DARK_COLORS: Record<ColorToken, string> = {
  background: '#0B171C',
  surface: '#16242B',
  border: '#263842',
  foreground: '#EEF5F6',
  muted: '#9FB2BC',
  primary: '#7EC5C8',
  'primary-foreground': '#0B171C',
  'primary-border': '#4A8F92',
  'primary-subtle': '#1B3A3F',
  'primary-subtle-foreground': '#9ADADD',
  'primary-light': '#6FB5B8',
  success: '#4ADE80',
  'success-subtle': '#12301F',
  danger: '#F87171',
  'danger-border': '#B94A4A',
  'danger-subtle': '#3B1719',
  'warning-subtle': '#38300F',
  star: '#FBBF24',
  inactive: '#3A505C',
  'header-foreground': '#FFFFFF',
  'header-control': '#FFFFFF24',
  'practice-control': '#FFFFFF1F',
  toast: '#263842',
  backdrop: '#000000B3',
  teal: '#7EC5C8',
  blue: '#60A5FA',
  amber: '#FBBF24',
  violet: '#A78BFA',
  rose: '#FB7185',
  green: '#4ADE80',
};

/** Appends an alpha channel to a six-digit hex colour. `opacity` is between 0 and 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
