import { useEffect, useState } from 'react';

import { useServices } from '@/services/services';

import { Button, IconButton } from './button';
import { useNotificationHaptic } from './haptics';
import { useAnnouncement } from './use-announcement';

const CONFIRMATION_MS = 1500;
const OUTCOME_LABELS = { success: 'Copied', error: 'Not copied' } as const;

interface CopyButtonProps {
  label: string;
  getText: () => string;
  disabled?: boolean;
}

/** Confirms a copy briefly. A refusal stays until a copy succeeds. */
export function CopyButton({ label, getText, disabled }: CopyButtonProps) {
  const { copyText } = useServices();
  const [outcome, setOutcome] = useState<keyof typeof OUTCOME_LABELS | null>(null);
  const outcomeLabel = outcome && OUTCOME_LABELS[outcome];
  useNotificationHaptic(outcome);
  useAnnouncement(outcomeLabel);

  useEffect(() => {
    if (outcome !== 'success') return;
    const timer = setTimeout(() => setOutcome(null), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  function copy(): void {
    setOutcome(null);
    void copyText(getText()).then((isCopied) => setOutcome(isCopied ? 'success' : 'error'));
  }

  if (outcome === 'error' && !disabled)
    return <Button size="small" variant="destructive" label={OUTCOME_LABELS.error} onPress={copy} />;
  return (
    <IconButton
      label={outcome === 'success' ? OUTCOME_LABELS.success : label}
      icon={outcome === 'success' ? 'checkmark' : 'copy-outline'}
      iconSize={18}
      disabled={disabled}
      onPress={copy}
    />
  );
}
