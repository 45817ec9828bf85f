/** The text of the confirmation before the item called `name` is deleted. */
export function getDeletePrompt(name: string) {
  return {
    title: `Delete ${name}?`,
    message: 'Its reminders stop. Past entries stay in your log.',
  };
}
