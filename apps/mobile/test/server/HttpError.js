/** An error reply in the API's format. */
export default class HttpError extends Error {
  constructor(status, code, details = {}) {
    super(code);
    this.response = { status, data: { code, message: code, ...details } };
  }
}
