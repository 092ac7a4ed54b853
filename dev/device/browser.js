/** `openPage` stays pending until `closePage` is called. */
export function createFakeBrowser() {
  const openedUrls = [];
  let resolvePage = null;
  return {
    openedUrls,
    openPage(url) {
      openedUrls.push(url);
      return new Promise((resolve) => {
        resolvePage = resolve;
      });
    },
    closePage: () => resolvePage(),
  };
}
