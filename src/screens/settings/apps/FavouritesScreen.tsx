import { useStore } from 'zustand';
import { Card } from 'src/components/Card';
import { Explainer } from 'src/components/Explainer';
import { LauncherIcon } from 'src/components/LauncherIcon';
import { Page } from 'src/components/Page';
import { PillButton } from 'src/components/PillButton';
import { Row } from 'src/components/Row';
import { Scroller } from 'src/components/Scroller';
import { MOST_FAVOURITES } from 'src/domain/apps/app';
import { useApp } from 'src/hooks/useApp';
import type { MainScreenProps } from 'src/types/navigation';
import { Reorderable } from '../Reorderable';

export function FavouritesScreen({
  navigation,
}: MainScreenProps<'Favourites'>) {
  const { favourites } = useApp();
  const { list } = useStore(favourites);
  const rows = list.map((app, index) => (
    <Reorderable
      key={app.packageName}
      name={app.label}
      index={index}
      count={list.length}
      onMove={favourites.move}
    >
      <Row leading={<LauncherIcon app={app} />} title={app.label} />
    </Reorderable>
  ));
  return (
    <Page
      title="Favourite apps"
      footer={
        <PillButton
          title="Choose apps"
          onPress={() => navigation.navigate('ChooseApps')}
        />
      }
    >
      <Scroller>
        {rows.length > 0 ? (
          <Card title={`${rows.length} of ${MOST_FAVOURITES}`}>{rows}</Card>
        ) : (
          <Explainer
            icon="shapes"
            title="The dock is empty"
            text={`Choose up to ${MOST_FAVOURITES} apps to open from the lock screen.`}
          />
        )}
      </Scroller>
    </Page>
  );
}
