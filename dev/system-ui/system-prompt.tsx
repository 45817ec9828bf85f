import { usePromptStore } from './prompt-store';
import { SystemDialog } from './system-dialog';

/** Shows the oldest queued prompt over the app. */
export function SystemPrompt() {
  const prompt = usePromptStore((state) => state.prompts[0]);
  return prompt && <SystemDialog {...prompt}>{prompt.content}</SystemDialog>;
}
