import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const BLOCK_DURATION_MS = 400;

/**
 * Blocks touches on its parent briefly after it mounts, so that a tap aimed at
 * the previous screen cannot press whatever replaced it. Re-key it to repeat.
 */
export default function TapBlocker() {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
