import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/ui/containers/ListRow';
import { Button } from '@/ui/controls/Button';
import { runAfterModalDismissal } from '@/ui/overlays/modalDismissal';
import { Sheet } from '@/ui/overlays/Sheet';
import { spacing } from '@/ui/theme/tokens';
import type { Action } from '@/ui/types';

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

/** A sheet of actions. The chosen action runs after the sheet has closed. */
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
      runAfterModalDismissal(choice.action.onPress);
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
