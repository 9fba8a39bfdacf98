// Playwright runs these functions in the page, so each refers to nothing outside itself.

/** Holds each API request until `answerRequests`, which therefore completes exactly one round trip. */
export function holdRequests() {
  const sendRequest = window.fetch;
  const heldRequests = [];

  // The API client passes a `Request`. The stand-ins pass the URL of a local photo.
  window.fetch = request =>
    request instanceof Request
      ? new Promise(resolve => heldRequests.push({ request, resolve }))
      : sendRequest(request);
  window.hasHeldRequest = () => heldRequests.length > 0;

  async function answerRequest({ request, resolve }) {
    // The app's timeout may have aborted the request while it was held.
    const response = await sendRequest(request, { signal: null });
    const body = response.status === 204 ? undefined : await response.json();
    const answer = await window.rewriteResponse({ status: response.status, body });
    resolve(new Response(JSON.stringify(answer.body), { status: answer.status }));
  }

  window.answerRequests = async () => {
    const answers = await Promise.all(heldRequests.splice(0).map(answerRequest));
    return answers.length;
  };
}

/** Resolves once the page shows text, its fonts, images and charts are loaded and its markup is stable. */
export async function waitForStableMarkup() {
  const REQUIRED_STABLE_FRAME_COUNT = 4;
  let previousMarkup;
  let stableFrameCount = 0;
  while (stableFrameCount < REQUIRED_STABLE_FRAME_COUNT) {
    await new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
    const eagerImages = [...document.images].filter(image => image.loading !== 'lazy');
    await Promise.allSettled([document.fonts.ready, ...eagerImages.map(image => image.decode())]);
    const markup = document.body.innerHTML;
    const isChartLoading = document.querySelector('[role=img] [role=progressbar]') !== null;
    const isStable = markup === previousMarkup && document.body.innerText !== '' && !isChartLoading;
    stableFrameCount = isStable ? stableFrameCount + 1 : 0;
    previousMarkup = markup;
  }
}

export function replaceLocalStorage(entries) {
  localStorage.clear();
  entries.forEach(({ name, value }) => localStorage.setItem(name, value));
}

export function isCacheSavedSince(timestamp) {
  const cacheKey = Object.keys(localStorage).find(key => key.endsWith(':queries'));
  return JSON.parse(localStorage.getItem(cacheKey))?.timestamp >= timestamp;
}

/** Returns how many pixels of the top screen or dialog are scrolled out of sight. */
export function measureHiddenHeight() {
  const root = document.querySelector('[role=dialog], dialog[open]') ?? document;
  const scrollers = [...root.querySelectorAll('*')].filter(
    element =>
      !element.closest('[aria-hidden=true], textarea') &&
      (element === document.scrollingElement || getComputedStyle(element).overflowY === 'auto'),
  );
  return Math.max(0, ...scrollers.map(element => element.scrollHeight - element.clientHeight));
}
