import { MINUTE_MS } from '@komadome/core';
import { setTimeout as delay } from 'node:timers/promises';
import {
  ApiCallError,
  createApiCaller,
  type ApiCaller,
} from '../createApiCaller';
import type { ProductionInstance } from '../testing/productionProcesses';
import type { Deployment } from '../testing/startDeployment';

const RETRY_DELAY_MS = 50;
const RETRY_TIMEOUT_MS = MINUTE_MS;
const DEFECT_PATTERN = /deadlock|constraint|TypeError|ZodError/;

/** Production instances behind a round-robin client. */
export class InstanceCluster {
  retryCount = 0;
  private requestCount = 0;
  /** The running instances, oldest first. */
  private readonly instances: ProductionInstance[] = [];
  private readonly errorLogs: string[][] = [];

  constructor(private readonly deployment: Deployment) {}

  async addInstance(): Promise<void> {
    const instance = await this.deployment.startInstance({
      LOG_LEVEL: 'error',
    });
    this.instances.push(instance);
    this.errorLogs.push(instance.logLines);
  }

  /** Returns the logged errors that no injected fault explains, which a client's retry would hide. */
  listLoggedDefects(): string[] {
    return this.errorLogs.flat().filter((line) => DEFECT_PATTERN.test(line));
  }

  getNextApiUrl(): string {
    this.requestCount += 1;
    const index = this.requestCount % this.instances.length;
    return (this.instances[index] as ProductionInstance).apiUrl;
  }

  /** Sends SIGKILL to the older instance and starts a replacement. Calls must not overlap. */
  async replaceInstance(): Promise<void> {
    await this.instances.shift()?.stop('SIGKILL');
    await this.addInstance();
  }

  /** The caller repeats a request unchanged after a connection error or a 5xx, as the app and machines do. */
  createCaller(credential?: string): ApiCaller {
    return async (name, request) => {
      const deadlineMs = Date.now() + RETRY_TIMEOUT_MS;
      for (;;) {
        try {
          const call = createApiCaller(this.getNextApiUrl(), credential);
          return await call(name, request);
        } catch (error) {
          const isRefusal = error instanceof ApiCallError && error.status < 500;
          if (isRefusal || Date.now() > deadlineMs) {
            throw error;
          }
          this.retryCount += 1;
          await delay(RETRY_DELAY_MS);
        }
      }
    };
  }
}
