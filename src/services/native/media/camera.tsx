import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import type { Camera, CameraViewProps } from '@/services/types';

import { toPermissionStatus } from '../permission-status';

function BackCameraView({ ref, isTorchOn, onReady, onError, style }: CameraViewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const photo = await cameraRef.current?.takePictureAsync();
      if (!photo) throw new Error('takePhoto was called while CameraView was not mounted');
      return photo.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(`CameraView failed to start: ${message}`))}
    />
  );
}

export const camera: Camera = {
  View: BackCameraView,
  getPermission: async () => toPermissionStatus(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toPermissionStatus(await ExpoCamera.requestCameraPermissionsAsync()),
};
