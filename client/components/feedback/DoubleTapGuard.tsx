import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Blocks touches briefly after `trigger` changes. A completed write replaces what is under the
 * finger, and the second tap of a double tap would press the replacement.
 */
export function DoubleTapGuard({ trigger }: { trigger: object }): ReactElement | null {
  const [expiredTrigger, setExpiredTrigger] = useState<object>();

  useEffect(() => {
    const timeoutId = setTimeout(() => setExpiredTrigger(trigger), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [trigger]);

  return trigger === expiredTrigger ? null : (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
