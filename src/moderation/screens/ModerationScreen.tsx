import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LogList } from '@/moderation/components/LogList';
import { ModeratorGate } from '@/moderation/components/ModeratorGate';
import { QueueList } from '@/moderation/components/QueueList';
import { SuspensionList } from '@/moderation/components/SuspensionList';
import { SegmentedControl, StackScreen } from '@/ui';

const TABS = ['queue', 'log', 'suspensions'] as const;

export function ModerationScreen() {
  const { t } = useTranslation('moderation');
  const [tab, setTab] = useState<(typeof TABS)[number]>('queue');
  return (
    <ModeratorGate title={t('title')}>
      <StackScreen
        title={t('title')}
        fallbackHref="/profile"
        isScrollable={false}
        header={
          <SegmentedControl
            label={t('title')}
            options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        }
      >
        {tab === 'queue' && <QueueList />}
        {tab === 'log' && <LogList />}
        {tab === 'suspensions' && <SuspensionList />}
      </StackScreen>
    </ModeratorGate>
  );
}
