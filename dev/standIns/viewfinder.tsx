import { useEffect, useImperativeHandle, useMemo } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { ViewfinderProps } from 'src/services/views';
import type { Phone } from '../phone/createPhone';
import { svgUri } from '../samples/drawing';
import { drawLandscape } from '../samples/landscapes';

export function createViewfinder(phone: Phone) {
  return function Viewfinder({ ref, facing }: ViewfinderProps) {
    const uri = useMemo(
      () => svgUri(drawLandscape(facing === 'back' ? 1 : 2)),
      [facing],
    );

    useEffect(() => {
      phone.setState({ cameraInUse: facing });
      return () => phone.setState({ cameraInUse: null });
    }, [facing]);

    useImperativeHandle(ref, () => ({
      async takePhoto() {
        if (phone.getState().diskFull) {
          throw new Error('No space left on the device');
        }
        phone.record(`Save a ${facing} photo`);
      },
    }));

    return <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
  };
}
