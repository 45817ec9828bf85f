/** Optional text fields whose value must make a link. Their messages are shown to the owner. */
import { toCallUrl, toEmailUrl, toWebsiteUrl } from '../link-urls';
import { optionalTextField } from './fields';

function createLinkField(toUrl: (text: string) => string | null, message: string) {
  return optionalTextField.refine((text) => text === null || toUrl(text) !== null, message);
}

export const phoneField = createLinkField(toCallUrl, 'Enter one number, like (520) 555-0142');
export const emailField = createLinkField(toEmailUrl, 'Enter an address like name@example.com');
export const websiteField = createLinkField(toWebsiteUrl, 'Enter an address like example.com');
