import { useStore } from 'zustand';

import { usePromptStore } from './prompt-store';
import { SystemDialog } from './system-dialog';
import { deviceStore } from '../device/device-store';

/** What the phone draws over the app: its system bars and its prompts. */
export function SystemOverlay() {
  const prompt = usePromptStore((state) => state.prompts[0]);
  const hasSystemBars = useStore(deviceStore, (state) => state.hasSystemBars);
  const isInPhoneFrame = window.frameElement !== null;
  return (
    <>
      {(hasSystemBars || isInPhoneFrame) && <div className="system-bars" />}
      {prompt && <SystemDialog {...prompt}>{prompt.content}</SystemDialog>}
    </>
  );
}
