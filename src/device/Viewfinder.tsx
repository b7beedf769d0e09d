import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { unlink } from 'react-native-fs';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import type { ViewfinderProps } from 'src/services/views';

export default function Viewfinder({ ref, facing, onError }: ViewfinderProps) {
  const photos = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photos.capturePhotoToFile({}, {});
      try {
        await CameraRoll.saveAsset(`file://${filePath}`, {
          type: 'photo',
          album: 'Camera',
        });
      } finally {
        await unlink(filePath);
      }
    },
  }));

  return (
    <Camera
      isActive
      device={facing}
      outputs={[photos]}
      // The default surface cannot be clipped to rounded corners.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
