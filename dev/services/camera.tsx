import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Camera, CameraViewProps } from '@/services/types';

import { deviceStore, getNow } from '../device/device-store';
import { drawDocumentPhoto } from './document-photo';
import { writeJpeg } from './image-encoder';
import { createPermissionGate } from './permissions';

function drawDefaultScene(): string {
  const lines = [
    'MESA VERDE FUEL STOP',
    '2210 US-160, Cortez CO',
    getNow().toLocaleDateString('en-US'),
    '',
    'PUMP 7        DIESEL',
    'GALLONS       62.418',
    'PRICE/GAL     $3.899',
    '',
    'TOTAL        $243.37',
    '',
    'THANK YOU',
  ];
  return drawDocumentPhoto(lines, 'receipt');
}

/** Resolves to null where the computer has no camera or the browser refuses access. */
async function openWebcam(): Promise<MediaStream | null> {
  return navigator.mediaDevices
    .getUserMedia({ video: { facingMode: 'environment', width: { ideal: 1920 } } })
    .catch(() => null);
}

function useWebcam(): MediaStream | null {
  const [stream, setStream] = useState<MediaStream | null>(null);
  useEffect(() => {
    const streamPromise = openWebcam();
    void streamPromise.then(setStream);
    return () =>
      void streamPromise.then((opened) => opened?.getTracks().forEach((track) => track.stop()));
  }, []);
  return stream;
}

/** Shows the next photo that a test supplied, or else the webcam, or else a drawn receipt. */
function CameraView({ ref, isTorchOn, onReady, onError, style }: CameraViewProps) {
  const suppliedPhoto = useStore(deviceStore, (state) => state.cameraPhotos[0]);
  const [defaultScene] = useState(drawDefaultScene);
  const stream = useWebcam();
  const imageRef = useRef<HTMLImageElement>(null);
  const videoRef = useRef<HTMLVideoElement>(null);
  const isWebcamShown = stream !== null && !suppliedPhoto;

  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream, isWebcamShown]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      await imageRef.current?.decode();
      const source = videoRef.current ?? imageRef.current;
      if (!source) throw new Error('takePhoto was called on an unmounted camera view');
      const uri = await writeJpeg(await createImageBitmap(source), 1, 0.92);
      deviceStore.setState(({ cameraPhotos }) => ({ cameraPhotos: cameraPhotos.slice(1) }));
      return uri;
    },
  }));

  const className = isTorchOn ? 'viewfinder viewfinder-torch' : 'viewfinder';
  return (
    <View style={style}>
      {isWebcamShown ? (
        <video ref={videoRef} className={className} autoPlay muted playsInline />
      ) : (
        <img
          ref={imageRef}
          className={className}
          src={suppliedPhoto ?? defaultScene}
          alt=""
          onLoad={() => onReady()}
          onError={() => onError(new Error('DeviceState.cameraPhotos[0] is not an image'))}
        />
      )}
    </View>
  );
}

export const camera: Camera = {
  ...createPermissionGate('camera', 'Allow Coachmile to use the camera?'),
  View: CameraView,
};
