import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// Loaded on demand, because importing some device adapters throws in a browser.
const DevApp = lazy(() =>
  Platform.OS === 'web' ? import('./browser/BrowserApp') : import('./phone/PhoneApp'),
);

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp)));
