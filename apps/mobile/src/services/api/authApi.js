/** The calls that need no access token. */

/** @typedef {import('./schema').components['schemas']} Schemas */

export default function createAuthApi(httpClient) {
  return {
    /** @param {Schemas['CodeRequest']} body */
    requestCode: body => httpClient.post('/auth/code', body),

    /**
     * @param {Schemas['VerifyRequest']} body
     * @returns {Promise<Schemas['Credentials']>}
     */
    verifyCode: body => httpClient.post('/auth/verify', body),

    /** @returns {Promise<Schemas['AccessToken']>} */
    refreshAccessToken: refresh => httpClient.post('/auth/refresh', { refresh }),

    revokeRefreshToken: refresh => httpClient.post('/auth/logout', { refresh }),
  };
}
