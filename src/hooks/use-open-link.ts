import { useServices } from '@/context/services';
import { useToast } from '@/context/toast';
import { toCallUrl, toEmailUrl, toTextMessageUrl, toWebsiteUrl } from '@/lib/link-urls';

const LINK_KINDS = {
  call: { toUrl: toCallUrl, failureMessage: "This device couldn't start the call." },
  text: { toUrl: toTextMessageUrl, failureMessage: "This device couldn't start a text message." },
  email: { toUrl: toEmailUrl, failureMessage: "This device couldn't open an email app." },
  website: { toUrl: toWebsiteUrl, failureMessage: "This device couldn't open the website." },
};

export type LinkKind = keyof typeof LINK_KINDS;

/** Returns a function that opens a stored phone number or address in the app that handles it. */
export function useOpenLink(): (kind: LinkKind, value: string) => void {
  const { links } = useServices();
  const { showErrorToast } = useToast();

  async function openLink(kind: LinkKind, value: string) {
    const url = LINK_KINDS[kind].toUrl(value);
    if (url === null) throw new Error(`Stored value is invalid for link kind=${kind}`);
    await links.openUrl(url);
  }

  return (kind, value) =>
    void openLink(kind, value).catch((error: unknown) =>
      showErrorToast(error, LINK_KINDS[kind].failureMessage),
    );
}
