import { useQuery } from '@tanstack/react-query';

import { openDatabase } from '../database/open-database';
import { i18n } from '../i18n';
import type { AppServices } from '../services/app-services';
import type { Library } from '../services/library';
import { loadSettings } from '../services/settings/settings-storage';
import { useSettingsStore } from '../stores/settings-store';
import { loadFonts } from '../theme/fonts';
import { useServices } from './useServices';

async function restoreSettings({ keyValueStorage, system }: AppServices): Promise<void> {
  const settings = await loadSettings(keyValueStorage, system.getLanguageTags());
  useSettingsStore.setState(settings);
  await i18n.changeLanguage(settings.locale);
}

/** Settings and fonts come first, so that a database error has the right theme and language. */
async function startApp(services: AppServices): Promise<Library> {
  await Promise.all([restoreSettings(services), loadFonts()]);
  const database = await openDatabase(await services.openSqlConnection());
  return { database, clock: services.clock, generateId: services.generateId };
}

export function useStartup() {
  const services = useServices();
  return useQuery({ queryKey: ['startup'], queryFn: () => startApp(services), gcTime: Infinity });
}
