import { useEffect, useState } from 'react';

import { useServices } from '@/services/services';

import { IconButton } from './button';
import { useNotificationHaptic } from './haptics';
import { useAnnouncement } from './use-announcement';

const CONFIRMATION_MS = 1500;

export function CopyButton({
  label,
  getText,
  disabled,
}: {
  label: string;
  getText: () => string;
  disabled?: boolean;
}) {
  const { copyText } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  useNotificationHaptic(isCopied ? 'success' : null);
  useAnnouncement(isCopied ? 'Copied' : null);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  return (
    <IconButton
      label={isCopied ? 'Copied' : label}
      icon={isCopied ? 'checkmark' : 'copy-outline'}
      iconSize={18}
      disabled={disabled}
      onPress={() => void copyText(getText()).then(setIsCopied)}
    />
  );
}
