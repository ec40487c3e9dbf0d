import { getMaxFontScale } from '@tramo/mobile/src/components/ui/text';
import { TYPOGRAPHY, type TextVariant } from '@tramo/mobile/src/constants/theme';
import { Dimensions } from 'react-native';

// The page has no trace of `allowFontScaling={false}`, which the app sets on these and inside icon circles.
const FIXED_VARIANTS: TextVariant[] = ['amount', 'tab'];
const FIXED_TEXT_SELECTOR = `[aria-hidden="true"] > *, [style*="line-height: ${TYPOGRAPHY.amount.lineHeight}px"] > *`;

function buildRule(variant: TextVariant, fontScale: number): string {
  const { fontFamily, fontSize, lineHeight } = TYPOGRAPHY[variant];
  const scale = Math.min(fontScale, getMaxFontScale(variant));
  return `[style*="${fontFamily}"][style*="font-size: ${fontSize}px"]:not(${FIXED_TEXT_SELECTOR}) {
    font-size: ${fontSize * scale}px !important;
    line-height: ${lineHeight * scale}px !important;
  }`;
}

/** Simulates the system's text size, which react-native-web ignores. `adjustsFontSizeToFit` is not simulated. */
export function applyFontScale(fontScale: number): void {
  const variants = (Object.keys(TYPOGRAPHY) as TextVariant[]).filter(
    (name) => !FIXED_VARIANTS.includes(name),
  );
  const style = document.createElement('style');
  style.textContent = [
    ...variants.map((variant) => buildRule(variant, fontScale)),
    `input, textarea { font-size: ${TYPOGRAPHY.button.fontSize * fontScale}px !important }`,
  ].join('\n');
  document.head.append(style);

  // Each resize creates a new object. This listener is the first, so the app's listeners see the scale.
  const reportScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', reportScale);
  reportScale();
}
