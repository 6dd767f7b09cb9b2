import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionUser } from '@/api/session';
import type { Schemas } from '@/api/types';
import { requireMember } from '@/auth/guard';
import { confirmAndBlock, confirmAndDelete, confirmAndHide } from '@/reports/actions';
import { ReportSheet } from '@/reports/components/ReportSheet';
import { useIsModerator } from '@/reports/hooks/useIsModerator';
import type { ReportTarget } from '@/reports/writes';
import { ActionMenu, type ColorName, IconButton, type MenuAction } from '@/ui';

type Props = ReportTarget & {
  author?: Pick<Schemas['Author'], 'id' | 'displayName'>;
  onEdit?(): void;
  onDelete?(): Promise<unknown>;
  color?: ColorName;
};

/** The overflow menu on a piece of content, with the actions that the viewer may take. */
export function ContentMenu({
  targetType,
  targetId,
  author,
  onEdit,
  onDelete,
  color = 'textSecondary',
}: Props): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const user = useSessionUser();
  const isModerator = useIsModerator();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const isAuthor = !!user && user.id === author?.id;

  const actions: MenuAction[] = [];
  if (isAuthor && onEdit) {
    actions.push({ icon: 'pencil-outline', label: t('common:actions.edit'), onPress: onEdit });
  }
  if (!isAuthor) {
    actions.push({
      icon: 'flag-outline',
      label: t('report.action'),
      onPress: () => requireMember(() => setIsReportOpen(true)),
    });
  }
  if (!isAuthor && author?.id) {
    const { id, displayName } = author;
    actions.push({
      icon: 'account-cancel-outline',
      label: t('block.action', { name: displayName }),
      onPress: () =>
        requireMember(() => confirmAndBlock(id, displayName), { allowsUnverifiedEmail: true }),
    });
  }
  if (isModerator && !isAuthor) {
    actions.push({
      icon: 'eye-off-outline',
      label: t('hide.action'),
      onPress: () => confirmAndHide({ targetType, targetId }),
    });
  }
  if (onDelete && (isAuthor || isModerator)) {
    actions.push({
      icon: 'trash-can-outline',
      label: t('common:actions.delete'),
      isDestructive: true,
      onPress: () => confirmAndDelete(targetType, onDelete),
    });
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common:actions.more')}
        color={color}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t(`menuTitle.${targetType}`)}
        actions={actions}
      />
      {/* The key resets the form when a list recycles this cell for another item. */}
      <ReportSheet
        key={targetId}
        targetType={targetType}
        targetId={targetId}
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </>
  );
}
