import { Suspense, useRef, useState } from 'react';
import { View } from 'react-native';
import { Explainer } from 'src/components/Explainer';
import { Page } from 'src/components/Page';
import { PillButton } from 'src/components/PillButton';
import { ProgressTrack } from 'src/components/ProgressTrack';
import { siteName } from 'src/domain/text/webAddress';
import { useApp } from 'src/hooks/useApp';
import { useStepBack } from 'src/hooks/useStepBack';
import type { WebHistory } from 'src/services/views';
import { gap } from 'src/theme';
import type { MainScreenProps } from 'src/types/navigation';

export function ReaderScreen({ navigation, route }: MainScreenProps<'Reader'>) {
  const { views, lockWindow } = useApp().services;
  const history = useRef<WebHistory>(null);
  const [page, setPage] = useState({ url: route.params.url, canGoBack: false });
  const [progress, setProgress] = useState(0);
  const [failed, setFailed] = useState(false);

  // The reader was opened from the lock screen, so it does not close into Settings.
  function close() {
    navigation.pop();
    lockWindow.leaveMainWindow();
  }

  function retry() {
    setProgress(0);
    setFailed(false);
  }

  useStepBack(true, () =>
    page.canGoBack && history.current ? history.current.goBack() : close(),
  );

  return (
    <Page title={siteName(page.url)} onBack={close}>
      {failed ? (
        <Explainer
          icon="cloud"
          title="This page didn’t load"
          text="Check your connection."
        >
          <PillButton title="Try again" onPress={retry} />
        </Explainer>
      ) : (
        <>
          <View style={{ height: gap.sm }}>
            {progress < 1 && (
              <ProgressTrack label="Loading the page" fraction={progress} />
            )}
          </View>
          <Suspense>
            <views.WebPage
              ref={history}
              url={route.params.url}
              onProgress={setProgress}
              onNavigate={setPage}
              onError={() => setFailed(true)}
            />
          </Suspense>
        </>
      )}
    </Page>
  );
}
