/** An edit that a product rule refuses. `code` is the key of its text under `errors`. */
export default class RuleError extends Error {
  /** @param {'weatherPlaceLimit' | 'savedTripLimit' | 'placeNameLength'} code */
  constructor(code, message) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
  }
}
