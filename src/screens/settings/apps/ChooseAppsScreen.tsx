import { useState } from 'react';
import { useStore } from 'zustand';
import { AppIcon } from 'src/components/AppIcon';
import { Card } from 'src/components/Card';
import { ChoiceRow } from 'src/components/ChoiceRow';
import { Page } from 'src/components/Page';
import { QueryField } from 'src/components/QueryField';
import { LongList } from 'src/components/Scroller';
import { MOST_FAVOURITES } from 'src/domain/apps/app';
import { useApp } from 'src/hooks/useApp';
import { DoneButton } from '../DoneButton';
import { EmptyPicker } from '../EmptyPicker';

export function ChooseAppsScreen() {
  const { favourites, appList } = useApp();
  const { list } = useStore(favourites);
  const { status, search } = useStore(appList);
  const [query, setQuery] = useState('');
  return (
    <Page
      title="Choose apps"
      footer={<DoneButton chosen={list.length} most={MOST_FAVOURITES} />}
    >
      <QueryField label="Search apps" value={query} onChangeText={setQuery} />
      <LongList
        data={search(query)}
        keyExtractor={app => app.packageName}
        renderItem={({ item: app }) => (
          <Card>
            <ChoiceRow
              role="checkbox"
              leading={<AppIcon app={app} />}
              title={app.label}
              checked={list.some(each => each.packageName === app.packageName)}
              onChange={wanted => favourites.setFavourite(app, wanted)}
            />
          </Card>
        )}
        ListEmptyComponent={
          <EmptyPicker
            things="apps"
            status={status}
            onRetry={appList.refresh}
          />
        }
      />
    </Page>
  );
}
