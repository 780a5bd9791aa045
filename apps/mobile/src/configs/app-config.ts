import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { readEnvironment } from './environment';

export interface AppConfig {
  appVersion: string;
  serverUrl: string;
  /** The store page of the platform that the app runs on. */
  storeUrl: string;
  feedbackEmail: string;
}

export function readAppConfig(): AppConfig {
  const environment = readEnvironment();
  const appVersion = Constants.expoConfig?.version;
  if (!appVersion) throw new Error('expoConfig.version is missing from the app manifest');
  return {
    appVersion,
    serverUrl: environment.EXPO_PUBLIC_SERVER_URL,
    storeUrl:
      Platform.OS === 'android'
        ? environment.EXPO_PUBLIC_ANDROID_STORE_URL
        : environment.EXPO_PUBLIC_IOS_STORE_URL,
    feedbackEmail: environment.EXPO_PUBLIC_FEEDBACK_EMAIL,
  };
}
