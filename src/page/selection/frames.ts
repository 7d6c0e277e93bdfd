/** Returns the focused element of `ownerDocument`, looking inside open shadow roots. */
export function getFocusedElement(ownerDocument: Document): Element | null {
  let element = ownerDocument.activeElement;
  while (element?.shadowRoot?.activeElement) element = element.shadowRoot.activeElement;
  return element;
}

/** Returns the document of `target` when that is a same-origin frame. */
function getFrameDocument(target: EventTarget | null): Document | null {
  return (target as HTMLIFrameElement | null)?.contentDocument ?? null;
}

/** Returns the innermost same-origin document that holds the focus. */
export function getFocusedDocument(ownerDocument = document): Document {
  const frameDocument = getFrameDocument(getFocusedElement(ownerDocument));
  return frameDocument ? getFocusedDocument(frameDocument) : ownerDocument;
}

/**
 * Calls `listener` with each document whose selection changes: this one, or a same-origin frame at
 * any depth. Web views inject scripts into the main frame only, so frames are observed from there.
 */
export function observeSelectionInFrames(listener: (changedDocument: Document) => void): void {
  function handleSelectionChange({ currentTarget }: Event): void {
    listener((currentTarget as Window).document);
  }

  function handleLoad({ target }: Event): void {
    observeDocument(getFrameDocument(target));
  }

  // Focus reveals the frames that `load` does not: those still loading or inside a shadow root.
  function handleBlur(): void {
    setTimeout(() => observeDocument(getFocusedDocument()));
  }

  // Adding the same listener again does nothing, so a document may be passed more than once.
  function observeDocument(observedDocument: Document | null): void {
    const view = observedDocument?.defaultView;
    if (!view) return;
    view.addEventListener('selectionchange', handleSelectionChange, true);
    view.addEventListener('pagehide', handleSelectionChange);
    view.addEventListener('blur', handleBlur);
    observedDocument.addEventListener('load', handleLoad, true);
    if (observedDocument.getSelection()?.type === 'Range') listener(observedDocument);
    for (const frame of observedDocument.querySelectorAll('iframe,frame')) {
      observeDocument(getFrameDocument(frame));
    }
  }

  observeDocument(document);
}
