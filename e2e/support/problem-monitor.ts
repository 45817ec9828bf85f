import type { BrowserContext } from '@playwright/test';

import { INJECTED_FAULT_MESSAGE } from '../../dev/device/device-state';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

function isExternalUrl({ protocol, hostname }: URL): boolean {
  return protocol.startsWith('http') && !LOOPBACK_HOSTNAMES.includes(hostname);
}

/** Collects console errors, uncaught exceptions and requests to other hosts, which it aborts. */
export class ProblemMonitor {
  private problems: string[] = [];
  private allowedConsoleErrors = [new RegExp(INJECTED_FAULT_MESSAGE)];

  async watchContext(context: BrowserContext) {
    context.on('console', (message) => {
      const text = message.text();
      const isAllowed = this.allowedConsoleErrors.some((pattern) => pattern.test(text));
      if (message.type() === 'error' && !isAllowed) this.problems.push(`Console error: ${text}`);
    });
    context.on('weberror', (webError) => {
      const { stack, message } = webError.error();
      this.problems.push(`Uncaught exception: ${stack || message}`);
    });
    await context.route(isExternalUrl, (route) => {
      this.problems.push(`External request: ${route.request().url()}`);
      return route.abort();
    });
  }

  /** Ignores subsequent console errors that match `pattern`, for a test that provokes one. */
  allowConsoleError(pattern: RegExp) {
    this.allowedConsoleErrors.push(pattern);
  }

  getProblems(): string[] {
    return this.problems;
  }
}
