let copy;

/** A download stands in for the share sheet. */
export const browserSharing = { discardCopies, shareJson };

async function shareJson(fileName, text) {
  await discardCopies();
  copy = URL.createObjectURL(new Blob([text], { type: "application/json" }));
  Object.assign(document.createElement("a"), { download: fileName, href: copy }).click();
}

async function discardCopies() {
  URL.revokeObjectURL(copy);
}
