import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryList } from '@/community/components/CategoryList';
import { GroupDirectory } from '@/community/components/GroupDirectory';
import { ThreadList } from '@/community/components/ThreadList';
import { ThreadSearchField } from '@/community/components/ThreadSearchField';
import { openThreadForm } from '@/community/openThreadForm';
import { categoriesQuery, groupsQuery } from '@/community/queries';
import {
  Button,
  IconButton,
  SectionHeader,
  SegmentedControl,
  spacing,
  TabScreen,
  useIsCompactWidth,
} from '@/ui';

const SEGMENTS = ['groups', 'forum'] as const;

function NewThreadButton() {
  const { t } = useTranslation('community', { keyPrefix: 'forum' });
  const openForm = () => openThreadForm(null);
  return useIsCompactWidth() ? (
    <IconButton
      icon="square-edit-outline"
      color="accent"
      label={t('newThread')}
      onPress={openForm}
    />
  ) : (
    <Button
      label={t('new')}
      aria-label={t('newThread')}
      icon="square-edit-outline"
      size="small"
      onPress={openForm}
    />
  );
}

export function CommunityScreen() {
  const { t } = useTranslation('community');
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('groups');
  const [searchText, setSearchText] = useState('');
  const groups = useQuery(groupsQuery);
  const { data: categories } = useQuery(categoriesQuery);
  const isForum = segment === 'forum';

  return (
    <TabScreen
      title={t('title')}
      isScrollable={!isForum}
      onRefresh={groups.refetch}
      trailing={isForum && <NewThreadButton />}
      header={
        <>
          <SegmentedControl
            label={t('segments.label')}
            options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
          {isForum && <ThreadSearchField value={searchText} onChangeText={setSearchText} />}
        </>
      }
    >
      {isForum ? (
        <ThreadList
          category={null}
          searchText={searchText}
          header={
            categories && (
              <>
                <CategoryList categories={categories} />
                <View style={styles.latestHeader}>
                  <SectionHeader title={t('forum.latest')} />
                </View>
              </>
            )
          }
        />
      ) : (
        <GroupDirectory query={groups} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  // SectionHeader and the list header each add a bottom margin.
  latestHeader: { marginBottom: -spacing.sm },
});
