import { useEffect, useEffectEvent } from 'react';
import { Explainer } from 'src/components/Explainer';
import type { WebPageProps } from 'src/services/views';
import type { Phone } from '../phone/createPhone';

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

    return <Explainer icon="globe" title="Simulated web page" text={url} />;
  };
}
