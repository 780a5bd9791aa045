import { useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers the screen for 300 ms after it mounts. Each step of a round puts its buttons where the
 * last step's were, so the second tap of a double tap would answer a question that was never read.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <View collapsable={false} className="absolute inset-0" />;
}
