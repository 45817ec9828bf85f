import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process.env`, and only a write to the real one resets V8's time zone.
const { env } = runInThisContext('process') as NodeJS.Process;
const initialTimeZone = env.TZ;

/** Sets the local time zone until the end of the test. */
export function setTimeZone(timeZone: string) {
  env.TZ = timeZone;
}

afterEach(() => {
  if (initialTimeZone === undefined) delete env.TZ;
  else env.TZ = initialTimeZone;
});
