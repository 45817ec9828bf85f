/** What the transfer and backup formats share. docs/file-formats.md describes both. */
import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import { assertArchiveLimits, assertReadable, createUnreadableError } from './archive-error';

export const MANIFEST_NAME = 'manifest.json';
/** Only a backup has this member. It is the one member that is never encrypted. */
export const HEADER_NAME = 'header.json';

/** The size and digest are those of the content before compression and encryption. */
export const listedMemberSchema = z.object({
  name: z.string(),
  sizeBytes: z.int().min(0),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export type ListedMember = z.infer<typeof listedMemberSchema>;

export function sumSizes(files: readonly { sizeBytes: number }[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}

export function encodeJson(value: unknown): Uint8Array {
  return strToU8(JSON.stringify(value));
}

/** `description` names `value` in the technical message of the unreadable-file error. */
export function parseValue<Output>(schema: z.ZodType<Output>, value: unknown, description: string) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createUnreadableError(`${description} violates its schema`, result.error);
}

export function parseJson<Output>(schema: z.ZodType<Output>, bytes: Uint8Array, name: string) {
  let value: unknown;
  try {
    value = JSON.parse(strFromU8(bytes));
  } catch (error) {
    throw createUnreadableError(`Member name=${name} is not valid JSON`, error);
  }
  return parseValue(schema, value, `Member name=${name}`);
}

/** Refuses the file unless `actualNames` holds each of `expectedNames` once, and nothing else. */
export function assertSameNames(actualNames: string[], expectedNames: string[]): void {
  const remainingNames = new Set(actualNames);
  for (const name of expectedNames) {
    assertReadable(remainingNames.delete(name), `Member name=${name} is missing or listed twice`);
  }
  assertReadable(
    actualNames.length === expectedNames.length,
    `Archive has ${actualNames.length} members, expected ${expectedNames.length}`,
  );
}

/** Refuses a manifest that does not list exactly the zip's members, apart from `unlistedNames`. */
export function assertMembersListed(
  zipNames: Iterable<string>,
  members: ListedMember[],
  unlistedNames: string[],
): void {
  assertSameNames([...zipNames], [...unlistedNames, ...members.map(({ name }) => name)]);
  assertArchiveLimits(sumSizes(members), members.length);
}
