import type { DataServices } from '@/types/services';

import type { Fault } from './scenario';

/** A `fetch` that applies the next planned fault to each request. */
export class FaultyNetwork {
  plannedFaults: Fault[] = [];
  /** Runs while the server has answered and the phone has not yet seen the answer. */
  onRequestInFlight: () => Promise<void> = async () => undefined;
  private readonly delayedRequests: Request[] = [];

  constructor(private readonly send: DataServices['fetch']) {}

  readonly fetch = async (request: Request): Promise<Response> => {
    const fault = this.plannedFaults.shift() ?? 'none';
    if (fault === 'delay_request') this.delayedRequests.push(request);
    if (fault === 'drop_request' || fault === 'delay_request')
      throw new TypeError('The request was lost.');
    if (fault === 'server_error') return new Response('Bad Gateway', { status: 502 });
    if (fault === 'repeat_request') await (await this.send(request.clone())).text();

    const response = await this.send(request);
    if (fault === 'edit_during_request') await this.onRequestInFlight();
    if (fault !== 'drop_response') return response;
    await response.text();
    throw new TypeError('The response was lost.');
  };

  /** A request that the phone gave up on reaches the server after all, out of order. */
  async deliverDelayedRequest(): Promise<void> {
    const request = this.delayedRequests.shift();
    if (request) await (await this.send(request)).text();
  }
}
