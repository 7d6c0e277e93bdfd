import type { TestWebView } from '../support';

/**
 * Selects from `⟦` to `⟧` and deletes both marks, which may be inside open shadow roots. Without
 * marks, it selects the whole body.
 */
export function selectMarkedText(webView: TestWebView) {
  return webView.evaluate(() => {
    function listNodes(node: Node): Node[] {
      const shadowChildren = (node as Element).shadowRoot?.childNodes ?? [];
      return [node, ...[...shadowChildren, ...node.childNodes].flatMap(listNodes)];
    }
    function removeMark(mark: string): [Node, number] | undefined {
      const node = listNodes(document.body).find(({ nodeValue }) => nodeValue?.includes(mark));
      if (!(node instanceof Text)) return undefined;
      const offset = node.data.indexOf(mark);
      node.deleteData(offset, 1);
      return [node, offset];
    }
    const start = removeMark('⟦');
    const end = removeMark('⟧');
    if (start && end) getSelection()!.setBaseAndExtent(...start, ...end);
    else getSelection()!.selectAllChildren(document.body);
  });
}

/** Opens `html`, selects its marked text and returns the result of `getSelection`. */
export async function captureMarkedText(webView: TestWebView, html: string) {
  await webView.openHtml(html);
  await selectMarkedText(webView);
  return webView.sendRequest('getSelection', null);
}

/** Drags the mouse along the middle of the element that matches `selector`. */
export async function dragAcrossElement(webView: TestWebView, selector: string) {
  const { left, right, top, height } = await webView.getRectangle(selector);
  const y = top + height / 2;
  await webView.dragMouse({ x: left + 1, y }, { x: right - 1, y });
}
