import { useEffect, useImperativeHandle } from 'react';

import type { Camera, CameraViewProps } from '@/services/types';

import { FakePermissionGate } from './fake-permission';

export class FakeCamera extends FakePermissionGate implements Camera {
  /** The URIs that successive `takePhoto` calls resolve to. */
  photoUris: string[] = [];
  isTorchOn = false;
  View = createCameraView(this);

  setTorch(isTorchOn: boolean) {
    this.isTorchOn = isTorchOn;
  }

  async takePhoto() {
    const uri = this.photoUris.shift();
    if (!uri) throw new Error('FakeCamera.photoUris is empty');
    return uri;
  }
}

function createCameraView(camera: FakeCamera) {
  return function FakeCameraView({ ref, isTorchOn, onReady }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ takePhoto: () => camera.takePhoto() }));
    useEffect(() => onReady(), [onReady]);
    useEffect(() => camera.setTorch(isTorchOn), [isTorchOn]);
    return null;
  };
}
