import type { ReactNode } from 'react';
import { SIZES, TONES, type Tone } from '../../constants/theme';
import { Circle } from './circle';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const METRICS = {
  step: { diameter: SIZES.stepIcon, iconSize: 'small', textVariant: 'captionStrong' },
  row: { diameter: SIZES.rowIcon, iconSize: 'medium', textVariant: 'rowTitle' },
  hero: { diameter: SIZES.heroIcon, iconSize: 'hero', textVariant: 'key' },
} as const;

interface IconCircleProps {
  icon?: IconName;
  text?: string;
  tone?: Tone;
  size?: keyof typeof METRICS;
}

export function IconCircle({ icon, text, tone = 'neutral', size = 'row' }: IconCircleProps): ReactNode {
  const { diameter, iconSize, textVariant } = METRICS[size];
  const { foreground, background } = TONES[tone];
  return (
    <Circle diameter={diameter} color={background}>
      {icon ? (
        <Icon name={icon} size={iconSize} color={foreground} />
      ) : (
        <Text variant={textVariant} color={foreground} allowFontScaling={false}>
          {text}
        </Text>
      )}
    </Circle>
  );
}
