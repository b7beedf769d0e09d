import { useStore } from 'zustand';
import { ChoiceRow } from 'src/components/ChoiceRow';
import { LauncherIcon } from 'src/components/LauncherIcon';
import { Page } from 'src/components/Page';
import { MOST_FAVOURITES } from 'src/domain/apps/app';
import { useApp } from 'src/hooks/useApp';
import { DoneButton } from '../DoneButton';
import { AppSearchList } from './AppSearchList';

export function ChooseAppsScreen() {
  const { favourites, appList } = useApp();
  const { list } = useStore(favourites);
  const { search } = useStore(appList);
  return (
    <Page
      title="Choose apps"
      footer={<DoneButton chosen={list.length} most={MOST_FAVOURITES} />}
    >
      <AppSearchList
        search={search}
        renderRow={app => (
          <ChoiceRow
            role="checkbox"
            leading={<LauncherIcon app={app} />}
            title={app.label}
            checked={list.some(each => each.packageName === app.packageName)}
            onChange={wanted => favourites.setFavourite(app, wanted)}
          />
        )}
      />
    </Page>
  );
}
