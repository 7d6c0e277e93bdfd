import { expect } from '@playwright/test';

import type { BrowserDriver, Point } from './browserDriver';
import type { WebKitSession } from './webKitSession';

function createMoveAction({ x, y }: Point) {
  return { type: 'pointerMove', x: Math.round(x), y: Math.round(y) };
}

export function createWebKitDriver(session: WebKitSession): BrowserDriver {
  function evaluate(expression: string) {
    return session.sendCommand('/execute/sync', { script: `return ${expression};`, args: [] });
  }

  return {
    evaluate,

    async navigate(url) {
      await evaluate('(document.isOutgoing = true)');
      await session.sendCommand('/url', { url });
      await expect(async () => {
        expect(await evaluate('Boolean(document.isOutgoing)')).toBe(false);
      }).toPass({ intervals: [10] });
    },

    async pressMouse([firstPoint, ...otherPoints]) {
      const actions = [
        createMoveAction(firstPoint),
        { type: 'pointerDown', button: 0 },
        ...otherPoints.map(createMoveAction),
        { type: 'pointerUp', button: 0 },
      ];
      await session.sendCommand('/actions', {
        actions: [{ type: 'pointer', id: 'mouse', parameters: { pointerType: 'mouse' }, actions }],
      });
    },
  };
}
