import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactNode } from 'react';
import { MOTION } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/use-announcement';
import { Button } from './button';
import { Chip } from './chip';
import { IconButton } from './icon-button';

interface CopyButtonProps {
  value: string;
  label: string;
  variant?: 'icon' | 'chip' | 'button';
  text?: string;
}

export function CopyButton({ value, label, variant = 'icon', text }: CopyButtonProps): ReactNode {
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? 'Copied' : null);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), MOTION.confirmationMs);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function copyValue(): Promise<void> {
    setIsCopied(await setStringAsync(value));
  }

  const control = {
    label: isCopied ? 'Copied' : label,
    icon: isCopied ? 'checkmark' : 'copy-outline',
    onPress: copyValue,
  } as const;

  if (variant === 'chip') return <Chip {...control} text={isCopied ? undefined : text} />;
  if (variant === 'button') return <Button {...control} variant="secondary" />;
  return <IconButton {...control} variant={isCopied ? 'success' : 'inset'} />;
}
