import { toEmailUrl, toWebsiteUrl } from '../link-urls';

export const EMAIL_PATTERN = /[\w\u00c0-\u024f.+'-]+@(?:[a-z\d-]+\.)+[a-z]{2,}/gi;

/** Without a scheme or `www`, only a known top-level domain tells a site from `St.George`. */
const TOP_LEVEL_DOMAINS =
  'com|net|org|edu|gov|biz|info|io|co|us|ca|mx|uk|de|fr|nl|au|nz|tv|me|app|blog|camp|shop|travel|example';
export const WEBSITE_PATTERN = new RegExp(
  String.raw`(?:https?://|www\.)[^\s,;|]+|(?:[a-z\d][a-z\d-]+\.)+(?:${TOP_LEVEL_DOMAINS})(?![a-z\d])(?:\.[a-z]{2}\b)?(?:/[^\s,;|]*)?`,
  'gi',
);

const SOCIAL_SITE_PATTERN = /\b(?:facebook|instagram|youtube|linkedin|tiktok|twitter)\./;

export function findEmail(lines: string[]): string | null {
  const addresses = lines.flatMap((line) => line.match(EMAIL_PATTERN) ?? []);
  return addresses.find((address) => toEmailUrl(address) !== null)?.toLowerCase() ?? null;
}

/** Prefers the card's own site to a social profile. It never derives a site from the email. */
export function findWebsite(lines: string[]): string | null {
  const sites = lines
    .flatMap((line) => line.replace(/[^\s/]+@\S+/g, ' ').match(WEBSITE_PATTERN) ?? [])
    .map((site) => site.replace(/[./)]+$/, ''))
    // The path keeps its case, which a server may distinguish.
    .map((site) => site.replace(/^(?:https?:\/\/)?[^/]+/i, (origin) => origin.toLowerCase()))
    .filter((site) => toWebsiteUrl(site) !== null);
  return sites.find((site) => !SOCIAL_SITE_PATTERN.test(site)) ?? sites[0] ?? null;
}

/** Returns `desertsky` for `ana@desert-sky.example` or `www.desertsky.example/rates`. */
export function getDomainName(address: string): string {
  const host = address.replace(/^(?:[^/]*@|https?:\/\/)/, '').replace(/^www\./, '');
  return host.replace(/\..*/, '').replaceAll('-', '');
}
