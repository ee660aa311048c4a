export class HealthAccessError extends Error {
  constructor(readonly code: 'denied' | 'unavailable') {
    super(`Access to the health store failed with code ${code}.`);
  }
}
