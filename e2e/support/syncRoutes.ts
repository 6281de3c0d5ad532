export const SYNC_URL_PATTERN = '**/catalog/changes*';

/** Leaves sync requests unanswered. `routeOptions` are those of `page.route`. */
export function stallSync(page, routeOptions) {
  return page.route(SYNC_URL_PATTERN, () => undefined, routeOptions);
}

/** Answers each sync with the whole catalog, after `editChanges` has mutated it. */
export function editCatalog(page, editChanges) {
  return page.route(SYNC_URL_PATTERN, async route => {
    const response = await route.fetch({ url: route.request().url().split('?')[0] });
    const syncPage = await response.json();
    editChanges(syncPage.changes);
    await route.fulfill({ response, json: syncPage });
  });
}
