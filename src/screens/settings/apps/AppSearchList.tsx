import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Card } from 'src/components/Card';
import { QueryField } from 'src/components/QueryField';
import { LongList } from 'src/components/Scroller';
import type { InstalledApp } from 'src/domain/apps/app';
import { useApp } from 'src/hooks/useApp';
import { EmptyPicker } from '../EmptyPicker';

interface Props {
  search(query: string): InstalledApp[];
  renderRow(app: InstalledApp): ReactElement;
  /** Stands above the list until something is typed. */
  header?: ReactElement;
}

export function AppSearchList({ search, renderRow, header }: Props) {
  const { appList } = useApp();
  const { status } = useStore(appList);
  const [query, setQuery] = useState('');
  return (
    <>
      <QueryField label="Search apps" value={query} onChangeText={setQuery} />
      <LongList
        data={search(query)}
        keyExtractor={app => app.packageName}
        renderItem={({ item }) => <Card>{renderRow(item)}</Card>}
        ListHeaderComponent={query ? null : header}
        ListEmptyComponent={
          <EmptyPicker
            things="apps"
            status={status}
            onRetry={appList.refresh}
          />
        }
      />
    </>
  );
}
