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

/** Two production instances behind a round-robin client. */
export class InstanceCluster {
  retryCount = 0;
  private requestCount = 0;

  private constructor(
    private readonly deployment: Deployment,
    private readonly instances: ProductionInstance[]
  ) {}

  static async start(deployment: Deployment): Promise<InstanceCluster> {
    return new InstanceCluster(
      deployment,
      await Promise.all([
        deployment.startInstance(),
        deployment.startInstance(),
      ])
    );
  }

  getNextApiUrl(): string {
    this.requestCount += 1;
    const index = this.requestCount % this.instances.length;
    return (this.instances[index] as ProductionInstance).apiUrl;
  }

  /** Sends SIGKILL to the older instance and starts a replacement. Calls must not overlap. */
  async replaceInstance(): Promise<void> {
    await this.instances.shift()?.stop('SIGKILL');
    this.instances.push(await this.deployment.startInstance());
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
