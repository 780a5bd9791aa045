import { KleeOne_600SemiBold } from '@expo-google-fonts/klee-one/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

import { JAPANESE_FONT_FAMILY } from './theme';

export function loadFonts(): Promise<void> {
  return loadAsync({ [JAPANESE_FONT_FAMILY]: KleeOne_600SemiBold, ...Ionicons.font });
}
