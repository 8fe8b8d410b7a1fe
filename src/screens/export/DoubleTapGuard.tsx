import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 400;

interface DoubleTapGuardProps {
  contentKey: string;
  children: ReactNode;
}

/**
 * Ignores touches for a moment after `contentKey` changes, so that the second tap of a double tap
 * does not press a button that has replaced the first one.
 */
export function DoubleTapGuard({ contentKey, children }: DoubleTapGuardProps) {
  const [touchableKey, setTouchableKey] = useState(contentKey);

  useEffect(() => {
    const timeout = setTimeout(() => setTouchableKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [contentKey]);

  return (
    <View style={{ pointerEvents: touchableKey === contentKey ? 'auto' : 'none' }}>{children}</View>
  );
}
