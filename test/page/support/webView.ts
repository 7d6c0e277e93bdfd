import type { OutgoingHttpHeaders } from 'node:http';

import { expect } from '@playwright/test';
import * as v from 'valibot';

import { bundlePageScript } from '../../../scripts/bundles/bundling';
import { createRequestScript } from '../../../src/lib/pageChannel/scripts';
import { pageMessageSchema, type PageMessage } from '../../../src/protocol/messages';
import {
  pageResultSchemas,
  type PageMethod,
  type PageRequestParams,
  type PageResult,
} from '../../../src/protocol/requests';
import type { BrowserDriver, Point } from './browserDriver';
import type { Site } from './site';

export const PAGE_SCRIPT_ENTRY = 'src/page/main.ts';
const PASSAGE_SCRIPT_ENTRY = 'src/page/passageMain.ts';

/** Stands in for the native bridge. Inline it where a page's own scripts post at once. */
export const BRIDGE_RECORDER_SCRIPT = `window.ReactNativeWebView ??= (() => {
  const messages = [];
  const replyResolvers = new Map();
  function postMessage(data) {
    const message = JSON.parse(data);
    messages.push(message);
    replyResolvers.get(message.requestId)?.(message);
  }
  return { messages, replyResolvers, postMessage };
})();`;

interface OpenOptions {
  headers?: OutgoingHttpHeaders;
  /** The bundle to inject after the load, relative to the project root. Null injects nothing. */
  entryPoint?: string | null;
}

const bundleCache = new Map<string, Promise<string>>();

function getBundle(entryPoint: string) {
  if (!bundleCache.has(entryPoint)) bundleCache.set(entryPoint, bundlePageScript(entryPoint));
  return bundleCache.get(entryPoint)!;
}

/** A browser tab that is driven the way the app drives a web view. */
export class TestWebView {
  private requestCount = 0;
  private documentCount = 0;

  constructor(
    private readonly driver: BrowserDriver,
    private readonly site: Site,
  ) {}

  /** Serves `html` in standards mode, loads it and injects the page script. Returns the URL. */
  async openHtml(html: string, { headers, entryPoint = PAGE_SCRIPT_ENTRY }: OpenOptions = {}) {
    const path = `/document-${++this.documentCount}`;
    const url = this.site.serveFile(path, `<!doctype html>${html}`, headers);
    await this.navigate(url);
    await this.waitUntil(() => document.readyState === 'complete');
    if (entryPoint) await this.injectBundle(entryPoint);
    return url;
  }

  /** Resolves once the document has committed. Injects nothing. */
  navigate(url: string) {
    return this.driver.navigate(url);
  }

  /** Installs the bridge recorder, then the bundle. The passage script follows the page script. */
  async injectBundle(entryPoint = PAGE_SCRIPT_ENTRY) {
    await this.injectScript(BRIDGE_RECORDER_SCRIPT + (await getBundle(entryPoint)));
    if (entryPoint === PAGE_SCRIPT_ENTRY) await this.injectBundle(PASSAGE_SCRIPT_ENTRY);
  }

  async injectScript(script: string) {
    await this.driver.evaluate(`(() => {\n${script}\n})()`);
  }

  /** Calls `callback` in the page. `argument` and the result must be JSON values. */
  evaluate<Result, Argument = undefined>(
    callback: (argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>> {
    return this.evaluateJson(`(${callback})(${JSON.stringify(argument)})`);
  }

  async waitUntil<Argument = undefined>(
    predicate: (argument: Argument) => unknown,
    argument?: Argument,
  ) {
    await expect
      .poll(() => this.evaluate(predicate, argument), { message: `${predicate}`, intervals: [20] })
      .toBeTruthy();
  }

  /** Resolves to the validated result, or rejects with the reason of a `failure` message. */
  async sendRequest<Method extends PageMethod>(
    method: Method,
    params: PageRequestParams[Method],
  ): Promise<PageResult<Method>> {
    const requestId = ++this.requestCount;
    const value = await this.evaluateJson(`new Promise((resolve) => {
      window.ReactNativeWebView.replyResolvers.set(${requestId}, resolve);
      ${createRequestScript({ requestId, method, params })}
    })`);
    const reply = v.parse(pageMessageSchema, value);
    if (reply.kind === 'failure') throw new Error(reply.reason);
    return v.parse(pageResultSchemas[method], value.result);
  }

  /** Every message posted so far, not validated. */
  listRawMessages(): Promise<{ kind: string; [key: string]: unknown }[]> {
    return this.evaluateJson('window.ReactNativeWebView.messages');
  }

  /** The validated messages of `kind` posted so far. */
  async listMessages<Kind extends PageMessage['kind']>(kind: Kind) {
    const messages = (await this.listRawMessages()).filter((message) => message.kind === kind);
    return v.parse(v.array(pageMessageSchema), messages) as Extract<PageMessage, { kind: Kind }>[];
  }

  /** Waits until the latest message of `kind` has the `expected` fields. */
  async waitForMessage(kind: PageMessage['kind'], expected: Record<string, unknown> = {}) {
    await expect
      .poll(async () => (await this.listMessages(kind)).at(-1) ?? {}, { intervals: [20] })
      .toMatchObject({ kind, ...expected });
  }

  clickMouse(point: Point) {
    return this.driver.pressMouse([point]);
  }

  dragMouse(start: Point, end: Point) {
    const midpoint = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    return this.driver.pressMouse([start, midpoint, end]);
  }

  /** The viewport rectangle of the first element that matches `selector`. */
  getRectangle(selector: string): Promise<DOMRect> {
    return this.evaluate(
      (query) => document.querySelector(query)!.getBoundingClientRect(),
      selector,
    );
  }

  /** Transfers the value as JSON, so that both engines serialise it alike. */
  private async evaluateJson(expression: string) {
    const json = await this.driver.evaluate(
      `Promise.resolve(${expression}).then((value) => JSON.stringify({ value }))`,
    );
    return JSON.parse(json as string).value;
  }
}
