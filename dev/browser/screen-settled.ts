export const APP_ELEMENT_ID = 'app';

const POLL_MS = 16;
const QUIET_POLLS = 3;
const MAX_POLLS = 300;

/** Resolves once the app has drawn something, and neither the page's elements nor its address are changing. */
export async function screenSettled(): Promise<void> {
  let quietPolls = 0;
  let address = location.href;
  const observer = new MutationObserver(() => (quietPolls = 0));
  observer.observe(document.body, { childList: true, subtree: true });
  for (let polls = 0; quietPolls < QUIET_POLLS && polls < MAX_POLLS; polls += 1) {
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    const isBlank = document.getElementById(APP_ELEMENT_ID)?.textContent === '';
    quietPolls = isBlank || location.href !== address ? 0 : quietPolls + 1;
    address = location.href;
  }
  observer.disconnect();
}
