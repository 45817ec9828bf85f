import type { ReactNode } from 'react';
import { create } from 'zustand';

interface Prompt {
  title: string;
  content?: ReactNode;
  acceptLabel: string;
  rejectLabel?: string;
}

interface QueuedPrompt extends Prompt {
  onClose: (isAccepted: boolean) => void;
}

export const usePromptStore = create<{ prompts: QueuedPrompt[] }>(() => ({ prompts: [] }));

/** Queues a dialog of the simulated phone. Resolves to true when the user accepts it. */
export function showPrompt(prompt: Prompt): Promise<boolean> {
  return new Promise((resolve) => {
    function onClose(isAccepted: boolean) {
      usePromptStore.setState(({ prompts }) => ({ prompts: prompts.slice(1) }));
      resolve(isAccepted);
    }
    usePromptStore.setState(({ prompts }) => ({ prompts: [...prompts, { ...prompt, onClose }] }));
  });
}
