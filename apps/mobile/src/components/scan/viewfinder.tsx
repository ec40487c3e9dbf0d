import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { readScannedCode } from '../../send/scanned-code';
import { getServices } from '../../services/registry';
import { applyDestination } from '../../stores/send-draft-store';
import type { WalletData } from '../../utils/holdings';
import { Notice, playHaptic } from '../ui';

/** Four rounded corners in a 100 × 100 view box. */
const FRAME_PATH = 'M2 22V12Q2 2 12 2H22M78 2H88Q98 2 98 12V22M98 78V88Q98 98 88 98H78M22 98H12Q2 98 2 88V78';

export function Viewfinder({ wallet, isActive }: { wallet: WalletData; isActive: boolean }): ReactNode {
  const { QrScanner } = getServices().camera;
  const { colors } = useTheme();
  const [error, setError] = useState<string | null>(null);
  const scanRef = useRef({ lastText: '', isFinished: false });

  function handleScan(text: string): void {
    // The camera reports a code on every frame, also while the screen is closing.
    if (scanRef.current.isFinished || scanRef.current.lastText === text) return;
    const code = readScannedCode(text, wallet);
    scanRef.current = { lastText: text, isFinished: code.type !== 'invalid' };
    playHaptic(code.type === 'invalid' ? 'error' : 'success');

    if (code.type === 'invalid') return setError(code.message);
    if (code.type === 'agreement') return router.replace(`/a/${code.shareCode}`);
    applyDestination(code.destination);
    router.dismissTo('/send');
  }

  return (
    <View style={[styles.viewfinder, { backgroundColor: colors.media }]}>
      {isActive && <QrScanner onScan={handleScan} style={StyleSheet.absoluteFill} />}
      <View style={styles.frame}>
        <Svg width={SIZES.qrCode} height={SIZES.qrCode} viewBox="0 0 100 100">
          <Path d={FRAME_PATH} fill="none" stroke={colors.onMedia} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
      {error && (
        <View style={styles.error}>
          <Notice tone="danger" title={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flexGrow: 1, borderRadius: RADII.hero, overflow: 'hidden', justifyContent: 'center' },
  frame: { alignItems: 'center', padding: SPACING.lg, pointerEvents: 'none' },
  error: { position: 'absolute', left: SPACING.md, right: SPACING.md, bottom: SPACING.md },
});
