import { captureScreen, expectText, getControl, pressControls } from './actions.js';

/** Holds the requests for `url`. Resolves to a function that fails them and all later ones. */
async function holdRequests(context, url) {
  const heldRoutes = [];
  const failRequest = (route) => route.fulfill({ status: 503 });
  await context.route(url, (route) => heldRoutes.push(route));
  return async function failRequests() {
    await context.route(url, failRequest);
    await Promise.all(heldRoutes.map(failRequest));
  };
}

/** Does not wait for Retry, which the refetch after a socket reconnection can have removed. */
function retryFailedRequest(page) {
  return getControl(page, 'Retry').evaluateAll(([button]) => button?.click());
}

/**
 * Captures the loading, error and offline states of `screens` in turn, in the page that `openPage()`
 * returns. Each screen is `[name, controls that open it, URL that it requests, text once loaded]`.
 */
export async function captureRequestStates(browser, openPage, screens) {
  const [context] = browser.contexts();
  // An earlier screen or a tab's badge can request a screen's data before it opens.
  const failFunctions = await Promise.all(screens.map(([, , url]) => holdRequests(context, url)));
  const page = await openPage();

  for (const [index, [name, controls, url, loadedText]] of screens.entries()) {
    await pressControls(page, controls);
    await captureScreen(page, `${name}-loading`, 'Loading');

    await failFunctions[index]();
    await captureScreen(page, `${name}-error`, 'Retry');

    await context.unroute(url);
    await retryFailedRequest(page);
    await expectText(page, loadedText);
    await context.setOffline(true);
    await captureScreen(page, `${name}-offline`, /offline/i);
    await context.setOffline(false);
  }
}
