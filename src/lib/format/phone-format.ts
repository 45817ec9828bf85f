/**
 * Formats a North American number that was typed as bare digits, since the iOS phone keypad has no
 * punctuation. Any other text stays as typed.
 */
export function formatPhone(phone: string): string {
  return phone.replace(/^([2-9]\d\d)([2-9]\d\d)(\d{4})$/, '($1) $2-$3');
}
