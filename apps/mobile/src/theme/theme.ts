import { DARK_COLORS, LIGHT_COLORS, type ColorToken } from './colors';

/** `warm` and `cool` fill highlighted cards. */
export type GradientName = 'header' | 'practice' | 'warm' | 'cool';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorToken, string>;
  gradients: Record<GradientName, readonly [string, string, ...string[]]>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  gradients: {
    header: ['#1B7076', '#2A8085', '#5FA8AB'],
    practice: ['#79B4C4', '#85C3C3', '#9BC7B9'],
    warm: ['#FEF3C7', '#FFFFFF'],
    cool: ['#CFFAFE', '#E0F2FE'],
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  gradients: {
    header: ['#0F3A3F', '#164A4F', '#23646A'],
    practice: ['#0F2A33', '#12343A', '#16382F'],
    warm: ['#38300F', '#16242B'],
    cool: ['#123640', '#152B40'],
  },
};

export const SHADOWS = {
  card: { boxShadow: '0 2px 10px rgba(15, 23, 42, 0.05)' },
  floating: { boxShadow: '0 6px 18px rgba(15, 23, 42, 0.12)' },
  bottomBar: { boxShadow: '0 -4px 16px rgba(15, 23, 42, 0.08)' },
};

/** A textbook hand. System fonts on a Chinese phone draw 直, 骨 and 曜 in their Chinese forms. */
export const JAPANESE_FONT_FAMILY = 'KleeOne_600SemiBold';
