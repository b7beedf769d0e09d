import { useEffect, useEffectEvent } from 'react';
import type { WebPageProps } from 'src/services/views';
import type { Phone } from '../phone/createPhone';
import { SystemScreen } from '../phone/SystemScreen';

const LOAD_MS = 600;

export function createWebPage(phone: Phone) {
  return function WebPage({ url, onProgress, onError }: WebPageProps) {
    const finish = useEffectEvent(() =>
      phone.getState().airplaneMode ? onError() : onProgress(1),
    );

    useEffect(() => {
      phone.record(`Load ${url}`);
      onProgress(0.3);
      const timer = setTimeout(() => finish(), LOAD_MS);
      return () => clearTimeout(timer);
    }, [url, onProgress]);

    return <SystemScreen title={url} />;
  };
}
