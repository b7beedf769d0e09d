import { useImperativeHandle, useRef, type ComponentRef } from 'react';
import { WebView } from 'react-native-webview';
import { isWebAddress } from 'src/domain/text/webAddress';
import type { WebPageProps } from 'src/services/views';

export default function WebPage({
  ref,
  url,
  onProgress,
  onNavigate,
  onError,
}: WebPageProps) {
  const view = useRef<ComponentRef<typeof WebView>>(null);
  useImperativeHandle(ref, () => ({ goBack: () => view.current?.goBack() }));

  return (
    <WebView
      ref={view}
      source={{ uri: url }}
      // The library hands any address outside this list to other apps, so all pass here and are judged below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => isWebAddress(request.url)}
      // A new window would escape that check.
      setSupportMultipleWindows={false}
      allowFileAccess={false}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={onNavigate}
      onError={onError}
      onRenderProcessGone={onError}
    />
  );
}
