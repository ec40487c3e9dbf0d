import type { ReactNode } from 'react';
import { SIZES, type ColorName } from '../../constants/theme';
import { Circle } from './circle';
import { Icon } from './icon';
import { Text } from './text';

const CURRENCY_STYLES: Record<string, { symbol: string; color: ColorName }> = {
  USD: { symbol: '$', color: 'assetDollar' },
  EUR: { symbol: '€', color: 'assetEuro' },
};

interface AssetIconProps {
  code: string;
  isMuted?: boolean;
}

export function AssetIcon({ code, isMuted }: AssetIconProps): ReactNode {
  const currency = CURRENCY_STYLES[code.slice(0, 3)];
  return (
    <Circle diameter={SIZES.rowIcon} color={isMuted ? 'assetMuted' : (currency?.color ?? 'assetDefault')}>
      {code === 'XLM' ? (
        <Icon name="planet" color="onPrimary" />
      ) : (
        <Text variant="cardTitle" color="onPrimary" allowFontScaling={false}>
          {currency?.symbol ?? code.charAt(0)}
        </Text>
      )}
    </Circle>
  );
}
