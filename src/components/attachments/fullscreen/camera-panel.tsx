import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { darkTheme } from '@/constants/theme';
import { useServices } from '@/context/services';
import { useCameraCapture } from '@/hooks/attachments/use-camera-capture';

import { CardGuide } from './card-guide';
import { MediaButton } from './media-button';
import { MediaFrame } from './media-frame';
import { MediaMessage } from './media-message';
import { ShutterButton } from './shutter-button';

interface CameraPanelProps {
  title: string;
  hasCardGuide?: boolean;
  /** Receives a temporary file. The panel shows progress until the promise settles. */
  onCapture: (uri: string) => Promise<void>;
  onClose: () => void;
}

/** A viewfinder with a torch, followed by a review of the photo. It needs camera permission. */
export function CameraPanel({ title, hasCardGuide, onCapture, onClose }: CameraPanelProps) {
  const { View: CameraView } = useServices().camera;
  const { cameraRef, status, photoUri, isBusy, ...capture } = useCameraCapture(onCapture);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const frameProps = { title, closeLabel: 'Close camera', onClose };

  if (status === 'failed') {
    const retryButton = (
      <Button label="Try again" onPress={capture.restartCamera} style={styles.fill} />
    );
    return (
      <MediaFrame {...frameProps} footer={retryButton}>
        <MediaMessage
          icon="camera-outline"
          message="The camera didn't start. Another app may be using it."
        />
      </MediaFrame>
    );
  }

  const viewfinderControls = (
    <>
      <MediaButton
        label="Torch"
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        isOn={isTorchOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
      <ShutterButton isDisabled={status !== 'ready' || isBusy} onPress={capture.takePhoto} />
      <View style={styles.fill} />
    </>
  );
  const reviewControls = (
    <>
      <Button
        label="Retake"
        variant="tinted"
        isDisabled={isBusy}
        onPress={capture.retakePhoto}
        style={styles.fill}
      />
      <Button
        label="Use photo"
        isLoading={isBusy}
        onPress={capture.acceptPhoto}
        style={styles.fill}
      />
    </>
  );
  const framingHint = hasCardGuide ? 'Fit the card inside the frame' : 'Lay it flat, in good light';

  return (
    <MediaFrame
      {...frameProps}
      subtitle={photoUri === null ? framingHint : 'Can you read the text?'}
      footer={photoUri === null ? viewfinderControls : reviewControls}
    >
      {/* The camera keeps running under the review, so that a retake is instant. */}
      <CameraView
        ref={cameraRef}
        isTorchOn={isTorchOn && photoUri === null}
        onReady={capture.markReady}
        onError={capture.markFailed}
        style={styles.fill}
      />
      {hasCardGuide && <CardGuide />}
      {photoUri !== null && (
        <Image
          accessibilityLabel="The photo you took"
          source={{ uri: photoUri }}
          contentFit="contain"
          cachePolicy="none"
          style={[StyleSheet.absoluteFill, styles.review]}
        />
      )}
    </MediaFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  review: { backgroundColor: darkTheme.colors.background },
});
