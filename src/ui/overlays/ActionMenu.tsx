import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/ui/containers/ListRow';
import { Button } from '@/ui/controls/Button';
import { Sheet } from '@/ui/overlays/Sheet';
import { spacing } from '@/ui/theme/tokens';
import type { Action } from '@/ui/types';

/** The sheet reports closing before its native modal is dismissed, and exposes no later event. */
const MODAL_DISMISSAL_DELAY_MS = 100;

export interface MenuAction extends Required<Action> {
  isDestructive?: boolean;
}

interface ActionMenuProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  actions: readonly MenuAction[];
  cancelLabel?: string;
}

/**
 * A sheet of actions. The chosen action runs after the sheet has closed, because iOS cannot present
 * a picker or a dialog while a modal is being dismissed.
 */
export function ActionMenu({
  isOpen,
  onClose,
  title,
  message,
  actions,
  cancelLabel,
}: ActionMenuProps) {
  const { t } = useTranslation();
  const [choice, setChoice] = useState<{ action?: MenuAction } | null>(null);

  function handleClose() {
    setChoice(null);
    onClose();
    if (choice?.action) {
      setTimeout(choice.action.onPress, MODAL_DISMISSAL_DELAY_MS);
    }
  }

  return (
    <Sheet
      isOpen={isOpen && choice === null}
      onClose={handleClose}
      title={title}
      message={message}
      footer={
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="neutral"
          onPress={() => setChoice({})}
        />
      }
    >
      <View style={styles.rows}>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            aria-label={action.label}
            icon={action.icon}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => setChoice({ action })}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });
