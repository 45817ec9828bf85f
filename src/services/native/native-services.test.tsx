/** The composed services, and the adapters that only forward a call. */
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { notificationAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { createRef } from 'react';
import { Platform } from 'react-native';

import type { CameraHandle } from '@/services/types';

import { DatePickerDialog } from './date-picker/date-picker-dialog';
import { DatePickerSheet } from './date-picker/date-picker-sheet';
import { camera } from './media/camera';
import { createNativeServices } from './native-services';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual('react');
  class CameraView extends Component {
    takePictureAsync = async () => ({ uri: 'file:///photo.jpg' });
    render = () => null;
  }
  return { CameraView, Camera: { requestCameraPermissionsAsync: jest.fn() } };
});
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-screen-capture', () => ({}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));

describe('createNativeServices', () => {
  it('keeps the splash screen visible', () => {
    createNativeServices();
    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  });

  it("selects the platform's date picker", () => {
    expect(createNativeServices().DatePicker).toBe(
      Platform.OS === 'ios' ? DatePickerSheet : DatePickerDialog,
    );
  });

  it('plays the success haptic', () => {
    createNativeServices().haptics.playSuccess();
    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  it('rejects a URL that no app handles', async () => {
    jest.mocked(openURL).mockRejectedValue(new Error('Unable to open URL'));
    await expect(createNativeServices().links.openUrl('tel:5550100')).rejects.toThrow(
      'Unable to open URL',
    );
  });
});

describe('camera', () => {
  function renderCamera() {
    const props = { ref: createRef<CameraHandle>(), onReady: jest.fn(), onError: jest.fn() };
    render(<camera.View {...props} isTorchOn />);
    return { ...props, cameraView: screen.UNSAFE_getByProps({ facing: 'back' }) };
  }

  it('reports a refusal that cannot be prompted again as blocked', async () => {
    const response = { status: 'denied', granted: false, canAskAgain: false };
    (Camera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue(response);
    expect(await camera.requestPermission()).toBe('blocked');
  });

  it("returns the photo's URI", async () => {
    expect(await renderCamera().ref.current?.takePhoto()).toBe('file:///photo.jpg');
  });

  it('enables the torch', () => {
    expect(renderCamera().cameraView.props.enableTorch).toBe(true);
  });

  it('reports readiness', () => {
    const { cameraView, onReady } = renderCamera();
    fireEvent(cameraView, 'cameraReady');
    expect(onReady).toHaveBeenCalled();
  });

  it('reports a mount failure as an error', () => {
    const { cameraView, onError } = renderCamera();
    fireEvent(cameraView, 'mountError', { message: 'in use' });
    expect(onError).toHaveBeenCalledWith(new Error('CameraView failed to start: in use'));
  });
});
